import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {VERBATIM} from '../../../components/inputs/typing';
import {useDevice} from '../../../contexts/DeviceContext';
import {useMe} from '../../../hooks/data/useAccount';
import {judgeServer, readInvite} from '../../../lib/inviteLinks';
import type {ScreenProps} from '../../../navigation/routes';
import {Masthead} from '../components/Masthead';
import {PillField} from '../components/PillField';
import {useServerSetting} from '../components/useServerSetting';

type Problem = 'unknown' | 'unreadable' | 'elsewhere';

/** As the email shows it, so that the two are easy to compare. */
const inFours = (code: string): string => code.replace(/\w{4}(?=\w)/g, '$&-');

export function CodeEntry({
  tried = '',
  refused,
}: {
  tried?: string;
  refused?: Problem;
}): ReactNode {
  const {t} = useTranslation('account');
  const navigation = useNavigation<ScreenProps<'AcceptInvite'>['navigation']>();
  const {fixedServerUrl} = useDevice();
  const me = useMe();
  const {setting, withServer} = useServerSetting();
  const [typed, setTyped] = useState(inFours(tried));
  const [problem, setProblem] = useState(refused);

  function submit(): void {
    const invite = readInvite(typed);
    if (!invite) return setProblem('unreadable');
    const {code, server} = invite;
    if (
      fixedServerUrl &&
      judgeServer(server, fixedServerUrl).kind !== 'present'
    )
      return setProblem('elsewhere');
    setProblem(refused);
    const open = (): void =>
      navigation.setParams({code, server: fixedServerUrl ? undefined : server});
    if (server) open();
    else withServer(open);
  }

  return (
    <>
      <Masthead title={t('invite.title')} line={t('invite.enter')} />
      <PillField
        {...VERBATIM}
        autoFocus
        autoComplete="off"
        enterKeyHint="go"
        icon={Ticket}
        label={t('invite.code')}
        error={problem && t(`invite.problem.${problem}`)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button shape="pill" label={t('invite.continue')} onPress={submit} />
      {!me && setting}
    </>
  );
}
