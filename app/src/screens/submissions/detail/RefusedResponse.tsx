import {useMutation} from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Fact} from '../../../components/layout/Fact';
import {Icon} from '../../../components/basics/Icon';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useRefusalWords} from '../../../hooks/words/useRefusalWords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownDetail, ShownRecord} from '../../../core/shownRecord';
import {
  isAction,
  summaryOf,
  type QueuedResponse,
} from '../../../core/outbox/commands';
import {seenAtOf} from '../../../core/outbox/commands/command';
import {ActionDialog} from '../actions/NoteDialog';
import {useRights} from '../actions/useRights';
import {changesSince} from '../history/entries';
import {History} from '../history/History';

interface RefusedProps {
  record: ShownDetail;
  item: QueuedResponse;
}

function Missed({record, item}: RefusedProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {dayAndTime} = useTimeWords();
  const label = t('refused.since');
  const entries = changesSince(record, seenAtOf(item));
  if (entries.length === 0) return null;
  return (
    <Fact label={label} className="gap-2 rounded-xl bg-card p-3">
      <History record={record} part={{label, entries}} when={dayAndTime} />
    </Fact>
  );
}

/** An action or comment of mine that came too late: who got there first, and what I had written. */
export function RefusedResponse({record, item}: RefusedProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {outbox} = useWorkspace();
  const {may, mayComment} = useRights();
  const refusalWords = useRefusalWords();
  const errorWords = useErrorWords();
  const {name, words} = summaryOf(item);
  const [note, setNote] = useState(words ?? '');
  const [closing, setClosing] = useState<ShownRecord>();
  const settle = useMutation({
    async mutationFn(comment: string | null) {
      if (comment) await outbox.comment(record, comment);
      await outbox.discard(item.id);
    },
  });
  if (!item.attention) return null;
  const text = item.attention.details.noteAdded ? null : words;
  const mayStillClose =
    name === 'close' && may(record, 'close') && !record.openTasks;
  const hasRoom = item.attention.code !== 'comments_full';

  return (
    <View role="alert" className="gap-3 rounded-2xl bg-high p-4">
      <View className="flex-row gap-3">
        <Icon as={TriangleAlert} tone="on-high" />
        <View className="flex-1">
          <Text variant="label" tone="on-high">
            {refusalWords(item, item.attention)}
          </Text>
          <Text variant="detail" tone="on-high">
            {isAction(item)
              ? t('refused.action', {
                  action: t(`action.${summaryOf(item).name}`),
                })
              : t('refused.comment')}
          </Text>
        </View>
      </View>
      {name === 'close' && <Missed record={record} item={item} />}
      {text !== null && (
        <Fact label={t('refused.yourWords')} className="rounded-xl bg-card p-3">
          <Text selectable>{text}</Text>
        </Fact>
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          fill="none"
          tone="on-high"
          shape="small"
          label={text === null ? t('refused.understood') : t('refused.discard')}
          disabled={settle.isPending}
          onPress={() => settle.mutate(null)}
        />
        {mayStillClose && (
          <Button
            fill="card"
            shape="small"
            label={t('refused.closeAnyway')}
            disabled={settle.isPending}
            onPress={() => setClosing(record)}
          />
        )}
        {text !== null && hasRoom && mayComment(record) && (
          <Button
            shape="small"
            label={t('refused.asComment')}
            disabled={settle.isPending}
            onPress={() => settle.mutate(text)}
          />
        )}
      </View>
      <FieldError
        message={settle.error ? errorWords.error(settle.error) : undefined}
      />
      {closing && (
        <ActionDialog
          action="close"
          records={[closing]}
          note={note}
          onNote={setNote}
          onDone={() => {
            setClosing(undefined);
            settle.mutate(null);
          }}
          onCancel={() => setClosing(undefined)}
        />
      )}
    </View>
  );
}
