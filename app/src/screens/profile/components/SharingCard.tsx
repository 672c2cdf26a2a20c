import Grip from 'lucide-react-native/icons/grip';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/basics/Icon';
import {Overlay} from '../../../components/dialogs/Overlay';
import {showToast} from '../../../components/feedback/Toasts';
import {Card} from '../../../components/layout/Card';
import {CentredScreen} from '../../../components/layout/CentredScreen';
import {ListRow} from '../../../components/layout/ListRow';
import {useSession} from '../../../contexts/SessionContext';
import {IDLE_MINUTES} from '../../../core/people/idleWatch';
import {useIsShared} from '../../../hooks/data/useAccount';
import {QuietButton} from '../../account/components/QuietButton';
import {AskPin, NewPin} from '../../account/pin/PinSteps';

type Task = 'start' | 'change' | 'stop';

function TaskSteps({task, onDone}: {task: Task; onDone(): void}): ReactNode {
  const {t} = useTranslation('account');
  const {lock, account} = useSession().session;
  const [present, setPresent] = useState<string>();
  const title = t(`sharing.${task}.title`);
  const line = t(`sharing.${task}.line`, {minutes: IDLE_MINUTES});

  if (task === 'start')
    return <NewPin title={title} line={line} save={lock.choosePin} />;

  const finish = (): void => {
    onDone();
    showToast(t(`sharing.${task}.done`));
  };
  if (task === 'stop')
    return (
      <AskPin
        title={title}
        line={line}
        check={lock.stopSharing}
        onRight={finish}
      />
    );
  return present ? (
    <NewPin
      title={title}
      line={t('sharing.change.next')}
      save={async next =>
        (await lock.changePin(present, next)) === 'right'
          ? finish()
          : setPresent(undefined)
      }
    />
  ) : (
    <AskPin
      title={title}
      line={line}
      check={pin => lock.unlock(account().signInId, pin)}
      onRight={setPresent}
    />
  );
}

export function SharingCard(): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {session, state} = useSession();
  const isShared = useIsShared();
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  return (
    <Card title={t('sharing.title')}>
      <ListRow
        leading={<Icon as={Users} tone="action" />}
        title={t('people.switch')}
        detail={isShared ? undefined : t('sharing.hint')}
        onPress={isShared ? session.lock.handOver : () => setTask('start')}
      />
      {isShared && (
        <ListRow
          leading={<Icon as={Grip} tone="action" />}
          title={t('sharing.change.title')}
          onPress={() => setTask('change')}
        />
      )}
      {isShared && 'me' in state && state.isAlone && (
        <ListRow
          leading={<Icon as={Smartphone} tone="action" />}
          title={t('sharing.stop.title')}
          onPress={() => setTask('stop')}
        />
      )}
      {task && (
        <Overlay
          title={t(`sharing.${task}.title`)}
          className="bg-page"
          onDismiss={close}>
          <CentredScreen>
            <TaskSteps task={task} onDone={close} />
            <QuietButton label={t('common:actions.cancel')} onPress={close} />
          </CentredScreen>
        </Overlay>
      )}
    </Card>
  );
}
