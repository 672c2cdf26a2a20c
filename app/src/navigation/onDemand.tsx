import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/feedback/EmptyState';
import {NotLoaded} from '../components/feedback/NotLoaded';
import {InnerScreen} from '../components/layout/InnerScreen';
import {useOnDemand} from '../hooks/ui/useOnDemand';
import type {RouteName, ScreenProps} from './routes';
import {sectionOf} from './sections';

export function PartNotLoaded({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      fill="high"
      title={t('states.failedTitle')}
      hint={t('states.partHint')}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}

/** A screen that a browser fetches when it is opened. `load` gives the module that exports it under its route's name. */
export function onDemand<Name extends RouteName>(
  name: Name,
  load: () => Promise<NoInfer<Record<Name, ComponentType<ScreenProps<Name>>>>>,
): ComponentType<ScreenProps<Name>> {
  return function OnDemand(props): ReactNode {
    const {t} = useTranslation();
    const {part, failed, retry} = useOnDemand(load);
    if (part) {
      const Screen: ComponentType<ScreenProps<Name>> = part[name];
      return <Screen {...props} />;
    }
    const section = sectionOf({key: name, name});
    return (
      <InnerScreen title={t(section ? `tabs.${section}` : 'appName')}>
        {failed ? (
          <PartNotLoaded onRetry={retry} />
        ) : (
          <NotLoaded queries={[]} />
        )}
      </InnerScreen>
    );
  };
}
