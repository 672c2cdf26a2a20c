import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {COLUMN} from '../../../components/layout/column';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useBackButton} from '../../../hooks/ui/useBackButton';
import type {ShownRecord} from '../../../core/shownRecord';
import {useHideTabBar} from '../../../navigation/useHideTabBar';
import {useIsDesk} from '../../../themes/useIsDesk';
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
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  // The records as they were when Close was tapped.
  const [batch, setBatch] = useState<ShownRecord[]>();
  const [note, setNote] = useKeptText('close/batch');
  const [notedIds, setNotedIds] = useKeptText('close/batchIds');
  const toAcknowledge = selection.targets('acknowledge');
  const chosen = selection.targets('close');
  const toClose = chosen.filter(({openTasks}) => !openTasks);
  function finish(): void {
    setBatch(undefined);
    setNote('');
    setNotedIds('');
    selection.choose(null);
  }
  /** An unsent note comes back only for a batch that has merely been added to. */
  function askToClose(): void {
    const ids = toClose.map(({id}) => id);
    if (!notedIds.split(' ').every(id => ids.includes(id))) setNote('');
    setNotedIds(ids.join(' '));
    setBatch(toClose);
  }
  const acknowledge = useAction(toAcknowledge, 'acknowledge', finish);
  useBackButton(selection.active, finish);
  useHideTabBar(selection.active);

  if (!selection.active) return null;
  const staying = chosen.length - toClose.length;
  const caveats = [
    staying > 0 && t('tasks:stayOpen', {count: staying}),
    moreRemain && t('bulk.moreRemain'),
  ].filter(caveat => caveat !== false);
  return (
    // Should the largest text outgrow it, it scrolls and leaves room for the rows.
    <ScrollView
      className={`max-h-80 rounded-t-3xl border border-b-0 border-line bg-card ${isDesk ? 'mx-1.5' : ''}`}
      contentContainerClassName={`${COLUMN} gap-2 py-3`}
      keyboardShouldPersistTaps="handled">
      {caveats.map(caveat => (
        <Text
          key={caveat}
          variant="caption"
          tone="soft"
          aria-live="polite"
          className="px-1">
          {caveat}
        </Text>
      ))}
      {/* Two lines. With large text three, as Select all drops beside Close. */}
      <View
        className="flex-row flex-wrap gap-2"
        style={{marginBottom: insets.bottom}}>
        <View className="min-w-[56%] max-w-full grow basis-text-[9.5rem] flex-row items-center gap-2.5">
          <IconButton icon={X} label={t('bulk.stop')} onPress={finish} />
          <View className="flex-1">
            <Text variant="label" aria-live="polite">
              {t('bulk.chosen', {count: chosen.length})}
            </Text>
            {caveats.length === 0 && (
              <Text variant="caption" tone="soft">
                {t('bulk.hint')}
              </Text>
            )}
          </View>
        </View>
        <Button
          fill="none"
          shape="small"
          className="!px-1.5"
          label={t('bulk.all')}
          onPress={() => selection.choose(selection.eligible)}
        />
        <Button
          fill="tint"
          shape="small"
          className="min-w-[35%] grow"
          label={t('bulk.close', {total: toClose.length})}
          disabled={toClose.length === 0}
          onPress={askToClose}
        />
        <Button
          shape="small"
          className="grow"
          label={t('bulk.acknowledge', {total: toAcknowledge.length})}
          disabled={toAcknowledge.length === 0}
          busy={acknowledge.busy}
          onPress={() => acknowledge.submit({})}
        />
      </View>
      {batch && (
        <ActionDialog
          action="close"
          records={batch}
          note={note}
          onNote={setNote}
          onDone={finish}
          onCancel={() => setBatch(undefined)}
        />
      )}
    </ScrollView>
  );
}
