import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button, IconButton} from '../../../components/basics/Button';
import {Chip} from '../../../components/basics/Chip';
import {Text} from '../../../components/basics/Text';
import {useBackButton} from '../../../hooks/ui/useBackButton';
import type {ShownRecord} from '../../../core/shownRecord';
import {ActionDialog} from '../actions/NoteDialog';
import {useAction} from '../actions/useAction';
import type {Selection} from './useSelection';

interface BulkBarProps {
  selection: Selection;
  /** The list has records that it does not show yet. */
  moreRemain: boolean;
}

/** Acknowledges or closes several routine records together. */
export function BulkBar({selection, moreRemain}: BulkBarProps): ReactNode {
  const {t} = useTranslation(['submissions', 'tasks']);
  const [closing, setClosing] = useState(false);
  // The records as they were when Close was tapped.
  const [batch, setBatch] = useState<ShownRecord[]>([]);
  const [note, setNote] = useState('');
  const toAcknowledge = selection.targets('acknowledge');
  const chosen = selection.targets('close');
  const toClose = chosen.filter(({openTasks}) => !openTasks);
  function finish(): void {
    setClosing(false);
    setBatch([]);
    selection.choose(null);
  }
  /** A cancelled note comes back only for a batch that has merely been added to. */
  function askToClose(): void {
    const isKept = (row: ShownRecord): boolean =>
      toClose.some(({id}) => id === row.id);
    if (batch.length === 0 || !batch.every(isKept)) setNote('');
    setBatch(toClose);
    setClosing(true);
  }
  const acknowledge = useAction(toAcknowledge, 'acknowledge', finish);
  useBackButton(selection.active, finish);

  if (!selection.active) {
    return (
      selection.eligible.length > 1 && (
        <Chip
          on="gradient"
          icon={ListChecks}
          label={t('bulk.start')}
          className="self-end border border-line shadow-lg"
          onPress={() => selection.choose([])}
        />
      )
    );
  }
  return (
    // With large text it scrolls, and leaves room for the rows.
    <ScrollView
      className="max-h-52 rounded-3xl border border-soft bg-card web:shadow-lg"
      contentContainerClassName="gap-2 p-2.5"
      keyboardShouldPersistTaps="handled">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <IconButton icon={X} label={t('bulk.stop')} onPress={finish} />
        <View className="grow basis-[35%]">
          <Text variant="label" aria-live="polite">
            {t('bulk.chosen', {count: chosen.length})}
          </Text>
          <Text variant="caption" tone="soft">
            {t('bulk.hint')}
          </Text>
        </View>
        <Button
          fill="none"
          shape="small"
          label={t('bulk.all')}
          onPress={() => selection.choose(selection.eligible)}
        />
      </View>
      {toClose.length < chosen.length && (
        <Text variant="caption" tone="soft" aria-live="polite" className="px-1">
          {t('tasks:stayOpen', {count: chosen.length - toClose.length})}
        </Text>
      )}
      {moreRemain && (
        <Text variant="caption" tone="soft" aria-live="polite" className="px-1">
          {t('bulk.moreRemain')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Check}
          shape="small"
          className="grow"
          label={t('bulk.acknowledge', {total: toAcknowledge.length})}
          disabled={toAcknowledge.length === 0}
          busy={acknowledge.busy}
          onPress={() => acknowledge.submit({})}
        />
        <Button
          fill="tint"
          shape="small"
          className="grow"
          label={t('bulk.close', {total: toClose.length})}
          disabled={toClose.length === 0}
          onPress={askToClose}
        />
      </View>
      {closing && (
        <ActionDialog
          action="close"
          records={batch}
          note={note}
          onNote={setNote}
          onDone={finish}
          onCancel={() => setClosing(false)}
        />
      )}
    </ScrollView>
  );
}
