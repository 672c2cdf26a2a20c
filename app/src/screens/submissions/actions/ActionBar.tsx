import {isFiled, isKnown, STATUSES} from '@crewline/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {FILLS} from '../../../components/basics/fills';
import {UpdateBanner} from '../../../components/feedback/UpdateNeeded';
import {useProgress} from '../../../components/records/ProgressBadge';
import {Text} from '../../../components/basics/Text';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {dotted} from '../../../lib/lists';
import type {QueuedReport} from '../../../core/outbox/commands';
import type {ShownRecord} from '../../../core/shownRecord';
import {useIsDesk} from '../../../themes/useIsDesk';
import {useIsNarrow} from '../../../themes/useIsNarrow';
import {TakeBackButton, TakeBackDialog} from '../../outbox/components/TakeBack';
import {EscalateDialog} from './EscalateDialog';
import {NoteDialog, type AskedAction} from './NoteDialog';
import {useAction} from './useAction';
import {useRights} from './useRights';

const ROOM_FOR_ICONS_PX = 360;
const GUTTERS_PX = 24;

/** The main action, or in its place where the record stands, so the buttons beside it never move. */
function MainPlace({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation('submissions');
  const {may} = useRights();
  const isNarrow = useIsNarrow();
  // A refused action has a card of its own.
  const needsAttention = record.status === 'queued' && record.needsAttention;
  const {label, waited, fill} = useProgress({...record, needsAttention});
  const action = record.status === 'escalated' ? 'take' : 'acknowledge';
  const save = useAction([record], action);
  const isMine = useSelf().id === record.handlerId && fill === 'tint';

  if (record.waiting && may(record, action)) {
    return (
      <Button
        icon={isNarrow ? undefined : Check}
        shape="snug"
        label={t(`action.${action}`)}
        busy={save.busy}
        onPress={() => save.submit({})}
      />
    );
  }
  // In the buttons' own tint it would pass for one of them.
  const {background, tone} = FILLS[fill === 'tint' ? 'page' : fill];
  return (
    <View
      role="status"
      className={`min-h-14 justify-center rounded-2xl px-3 py-1 ${background}`}>
      <Text
        variant="detailLabel"
        tone={tone}
        numberOfLines={2}
        className="text-center">
        {isMine ? t('progress.mine') : dotted(label, waited)}
      </Text>
    </View>
  );
}

/** A filed check asks for nothing, so this is not its main action. */
function QuietAcknowledge({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation('submissions');
  const save = useAction([record], 'acknowledge');
  return (
    <Button
      fill="none"
      shape="small"
      label={t('action.acknowledge')}
      busy={save.busy}
      onPress={() => save.submit({})}
    />
  );
}

/** Only what I may do now. */
export function ActionBar({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation(['submissions', 'tasks']);
  const {verdict, may} = useRights();
  const isDesk = useIsDesk();
  const isNarrow = useIsNarrow();
  const {width} = useWindowDimensions();
  const [roomy, setRoomy] = useState(width > ROOM_FOR_ICONS_PX + GUTTERS_PX);
  // The record as it was when the dialog opened: if someone else moves it meanwhile, mine must not move it again.
  const [asking, setAsking] = useState<{
    action: AskedAction;
    seen: ShownRecord;
  }>();
  const [mistake, setMistake] = useState<QueuedReport>();
  const stopAsking = (): void => setAsking(undefined);
  const atTop = verdict(record, 'escalate') === 'at_top';
  const mayTakeOver = !record.waiting && may(record, 'take');
  const mayPickUp = isFiled(record) && may(record, 'acknowledge');
  const tasksToDo = may(record, 'close') ? (record.openTasks ?? 0) : 0;
  const reasons = [
    tasksToDo > 0 && t('tasks:beforeClosing', {count: tasksToDo}),
    atTop && t('hop.atTop', {unit: record.unitName}),
  ].filter(Boolean);

  const asks = (action: AskedAction) =>
    ({
      fill: 'tint',
      shape: 'snug',
      className: isNarrow ? 'grow !px-2' : 'grow',
      label: t(`action.${action}`),
      onPress: () => setAsking({action, seen: record}),
    }) as const;

  return (
    <View
      className={`flex-1 gap-1.5 ${isDesk ? 'flex-col' : 'flex-col-reverse'}`}
      onLayout={({nativeEvent}) =>
        setRoomy(nativeEvent.layout.width >= ROOM_FOR_ICONS_PX)
      }>
      <View className="flex-row flex-wrap gap-2">
        <View
          className={`max-w-full grow-[20] ${isNarrow ? 'basis-text-[8.25rem]' : 'basis-text-[9.75rem]'}`}>
          <MainPlace record={record} />
        </View>
        {(atTop || may(record, 'escalate')) && (
          <Button
            icon={roomy ? ArrowUp : undefined}
            disabled={atTop}
            {...asks('escalate')}
          />
        )}
        {may(record, 'close') && tasksToDo === 0 && (
          <Button {...asks('close')} />
        )}
        {may(record, 'withdraw') && <Button {...asks('withdraw')} />}
        {record.status === 'queued' && !record.needsAttention && (
          <TakeBackButton recordId={record.id} onPress={setMistake} />
        )}
      </View>
      {(reasons.length > 0 || mayTakeOver || mayPickUp) && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          {mayPickUp && <QuietAcknowledge record={record} />}
          {mayTakeOver && (
            <Button
              {...asks('takeOver')}
              fill="none"
              shape="small"
              className=""
            />
          )}
          {reasons.length > 0 && (
            <Text
              variant="detail"
              tone="soft"
              className="min-w-0 grow basis-[50%] px-1 text-right">
              {reasons.join('\n')}
            </Text>
          )}
        </View>
      )}
      {!isKnown(['queued', ...STATUSES], record.status) && (
        <UpdateBanner to="act" />
      )}
      {mistake && (
        <TakeBackDialog
          report={mistake}
          onClose={() => setMistake(undefined)}
        />
      )}
      {asking?.action === 'escalate' && (
        <EscalateDialog record={asking.seen} onClose={stopAsking} />
      )}
      {asking && asking.action !== 'escalate' && (
        <NoteDialog
          action={asking.action}
          subject={record.id}
          records={[asking.seen]}
          onDone={stopAsking}
          onCancel={stopAsking}>
          {asking.action === 'withdraw' && Boolean(record.openTasks) && (
            <Text>
              {t('tasks:cancelledByWithdrawal', {count: record.openTasks})}
            </Text>
          )}
        </NoteDialog>
      )}
    </View>
  );
}
