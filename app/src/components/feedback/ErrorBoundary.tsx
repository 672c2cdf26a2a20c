import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CentredScreen} from '../layout/CentredScreen';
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

interface State {
  crashed: boolean;
}

/** Sits under the workspace, so an open form saves as it unmounts and the outbox keeps sending. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  override state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({crashed: false})} />;
  }
}
