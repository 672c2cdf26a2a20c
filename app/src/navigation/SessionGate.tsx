import type {Language} from '@crewline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Banner} from '../components/feedback/Banner';
import {CentredScreen} from '../components/layout/CentredScreen';
import {EmptyState} from '../components/feedback/EmptyState';
import {ErrorBoundary} from '../components/feedback/ErrorBoundary';
import {useDevice} from '../contexts/DeviceContext';
import {useOnDemand} from '../hooks/ui/useOnDemand';
import {Masthead} from '../screens/account/components/Masthead';
import {useTheme} from '../themes/ThemeProvider';
import {AccountStack} from './AccountStack';
import {createHeldLink, HeldLinkContext} from './HeldLinkContext';
import {useSession} from '../contexts/SessionContext';
import {preferredLanguage, speak, TEXTS} from '../i18n';
import {AppNavigator} from './AppNavigator';
import {PartNotLoaded} from './onDemand';
import {SignInLinks} from './SignInLinks';

const loadMemberStack = () => import('./MemberStack');

/** Carries on from what a browser's page shows before the script has come. */
function Starting(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <CentredScreen>
      <Masthead />
      <ActivityIndicator
        size="large"
        color={colors.action}
        aria-label={t('states.loading')}
      />
    </CentredScreen>
  );
}

function LanguageNotLoaded({
  language,
  onRetry,
}: {
  language: Language;
  onRetry(): void;
}): ReactNode {
  const {t} = useTranslation('language');
  return (
    <View className="p-2">
      <Banner
        icon={CloudOff}
        fill="high"
        message={t('notLoaded', {lng: language})}
        action={{label: t('retry', {lng: language}), onPress: onRetry}}
      />
    </View>
  );
}

function MemberScreens(): ReactNode {
  const {part, failed, retry} = useOnDemand(loadMemberStack);
  if (failed)
    return (
      <CentredScreen>
        <PartNotLoaded onRetry={retry} />
      </CentredScreen>
    );
  if (!part) return <Starting />;
  return (
    <AppNavigator firstScreen="Tabs">
      <part.MemberStack />
    </AppNavigator>
  );
}

function SessionScreens(): ReactNode {
  const {t} = useTranslation();
  const {session, state} = useSession();
  // Fetched while Sign in shows, so that reporting never waits on it later.
  useOnDemand(loadMemberStack);
  if ('me' in state && state.pin === 'needed')
    return <AccountStack entrance="ChoosePin" />;
  switch (state.status) {
    case 'starting':
      return <Starting />;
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
      return <AccountStack entrance="SignIn" />;
    case 'locked':
      // The key clears a sign-in that someone half typed and left.
      return <AccountStack key={state.timesIdle} entrance="People" />;
    case 'choosingOrganisation':
      return <AccountStack entrance="ChooseOrganisation" />;
    case 'signedIn':
      return (
        <MemberScreens key={`${state.signInId}/${state.membership.memberId}`} />
      );
  }
}

/** Shows the screens that fit the session, in the member's language. */
export function SessionGate(): ReactNode {
  const {i18n} = useTranslation();
  const device = useDevice();
  const {state} = useSession();
  const [heldLink] = useState(() => createHeldLink(device));

  const language = preferredLanguage([
    ...(state.status === 'signedIn' ? [state.membership.language] : []),
    ...device.languages(),
  ]);
  const {part: texts, failed, retry} = useOnDemand(TEXTS[language]);
  const spoken = i18n.language === language;
  useEffect(() => {
    if (texts && !spoken) speak(i18n, language, texts);
  }, [i18n, language, texts, spoken]);

  // Only the first screen waits for its language. A later change must not unmount what is open.
  const [started, setStarted] = useState(false);
  if (!started && state.status !== 'starting' && (spoken || failed))
    setStarted(true);

  return (
    <HeldLinkContext value={heldLink}>
      {/* `lang` tells a browser's screen reader which voice to use. */}
      <View className="flex-1" {...{lang: i18n.language}}>
        {failed && <LanguageNotLoaded language={language} onRetry={retry} />}
        <ErrorBoundary>
          {started ? (
            <SignInLinks>
              <SessionScreens />
            </SignInLinks>
          ) : (
            <Starting />
          )}
        </ErrorBoundary>
      </View>
    </HeldLinkContext>
  );
}
