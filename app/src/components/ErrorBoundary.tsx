import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CentredScreen} from './CentredScreen';
import {EmptyState} from './EmptyState';

function CrashScreen({onRestart}: {onRestart(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <CentredScreen>
      <EmptyState
        icon={TriangleAlert}
        fill="high"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </CentredScreen>
  );
}

interface Props {
  /** `afterCrash` lets the app start from Home instead of the screen that failed. */
  children(afterCrash: boolean): ReactNode;
}

interface State {
  phase: 'running' | 'crashed' | 'restarted';
}

/** Sits under the workspace, so an open form saves as it unmounts and the outbox keeps sending. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = {phase: 'running'};

  static getDerivedStateFromError(): State {
    return {phase: 'crashed'};
  }

  override render(): ReactNode {
    const {phase} = this.state;
    if (phase === 'crashed')
      return (
        <CrashScreen onRestart={() => this.setState({phase: 'restarted'})} />
      );
    return this.props.children(phase === 'restarted');
  }
}
