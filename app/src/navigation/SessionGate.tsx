import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CentredScreen} from '../components/layout/CentredScreen';
import {EmptyState} from '../components/feedback/EmptyState';
import {ErrorBoundary} from '../components/feedback/ErrorBoundary';
import {useDevice} from '../contexts/DeviceContext';
import {HeldLinkContext, type HeldLink} from './HeldLinkContext';
import {useSession} from '../contexts/SessionContext';
import {preferredLanguage} from '../i18n';
import {AppNavigator} from './AppNavigator';

function SessionScreens(): ReactNode {
  const {t} = useTranslation();
  const {session, state} = useSession();
  switch (state.status) {
    case 'starting':
      return <CentredScreen />;
    case 'storageFailed':
      return (
        <CentredScreen>
          <EmptyState
            icon={HardDrive}
            fill="high"
            title={t('storage.title')}
            hint={t('storage.hint')}
            action={{label: t('actions.retry'), onPress: session.reload}}
          />
        </CentredScreen>
      );
    case 'signedOut':
      return <AppNavigator key="signedOut" firstScreen="SignIn" />;
    case 'choosingOrganisation':
      return <AppNavigator key="choosing" firstScreen="ChooseOrganisation" />;
    case 'signedIn':
      return (
        <AppNavigator
          key={`${state.signIn.id}/${state.membership.memberId}`}
          firstScreen="Tabs"
        />
      );
  }
}

/** Shows the screens that fit the session, in the member's language. */
export function SessionGate(): ReactNode {
  const {i18n} = useTranslation();
  const device = useDevice();
  const {state} = useSession();
  const [heldLink] = useState<HeldLink>({launched: false});

  const language = preferredLanguage([
    ...(state.status === 'signedIn' ? [state.membership.language] : []),
    ...device.languages(),
  ]);
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <HeldLinkContext value={heldLink}>
      {/* `lang` tells a browser's screen reader which voice to use. */}
      <View className="flex-1" {...{lang: language}}>
        <ErrorBoundary>
          <SessionScreens />
        </ErrorBoundary>
      </View>
    </HeldLinkContext>
  );
}
