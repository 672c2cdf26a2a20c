import {coveredUnits} from '@crewline/domain';
import Eye from 'lucide-react-native/icons/eye';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {otherReaders, ReaderList} from '../../../components/people/ReaderList';
import {Dialog} from '../../../components/dialogs/Dialog';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useLiveState} from '../../../hooks/data/useLive';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {dotted} from '../../../lib/lists';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';

/** Who will be able to read the report, nearest first. It needs no signal. */
export const Readers = memo(function Readers({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const chart = useOrgChart();
  const self = useSelf();
  const authorId = self.id;
  const offline = useLiveState() === 'offline';
  const unitId = useWatchedPart(editor, ({draft}) => draft.unitId);
  const form = useWatchedPart(editor, ({draft}) => draft.form);
  const [open, setOpen] = useState(false);
  const unit = chart?.unit(unitId);
  if (!chart || !unit || form.sendToUnitId) return null;
  // My contacts are those of my units, and a draft can outlast a move.
  const isMyUnit = coveredUnits(chart, self).includes(unit);

  const report = {authorId, unitId, originUnitId: unitId};
  const {certain, possible} = otherReaders(chart, report);

  function names(): string {
    const [nearest, ...others] = certain;
    if (!nearest) return t('readers.nobody');
    return others.length === 0
      ? t('readers.only', {name: nearest.name})
      : t('readers.several', {name: nearest.name, count: others.length});
  }
  const doubt = !isMyUnit ? 'moved' : possible.length > 0 && 'unsure';

  return (
    <>
      <Touchable
        className="min-h-12 flex-row items-center gap-2 rounded-2xl px-4"
        onPress={() => setOpen(true)}>
        <Icon as={Eye} tone="soft" size={18} />
        <Text variant="detail" tone="soft" className="flex-1">
          {doubt
            ? t(`readers.${doubt}`, {unit: unit.name})
            : dotted(names(), offline && t('readers.lastKnown'))}
        </Text>
      </Touchable>
      {open && (
        <Dialog title={t('readers.title')} onDismiss={() => setOpen(false)}>
          <Text tone="soft">
            {t(doubt ? `readers.${doubt}Hint` : 'readers.hint')}
          </Text>
          <ReaderList chart={chart} report={report} />
        </Dialog>
      )}
    </>
  );
});
