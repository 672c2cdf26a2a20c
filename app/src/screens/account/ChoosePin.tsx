import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutDialog} from '../../components/dialogs/SignOutDialog';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {useSession} from '../../contexts/SessionContext';
import {useMe} from '../../hooks/data/useAccount';
import {QuietButton} from './components/QuietButton';
import {NewPin} from './pin/PinSteps';

/** Follows every sign-in on a shared device. */
export function ChoosePin(): ReactNode {
  const {t} = useTranslation('account');
  const {lock} = useSession().session;
  const email = useMe()?.email;
  const [signingOut, setSigningOut] = useState(false);
  return (
    <CentredScreen>
      <NewPin
        title={t('pin.choose')}
        line={t('pin.chooseFor', {email})}
        save={lock.choosePin}
      />
      <QuietButton
        label={t('signOut.label')}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </CentredScreen>
  );
}
