import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceDialog} from '../../../components/ChoiceDialog';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOrgChart} from '../../../hooks/organisation';
import {useWatchedPart} from '../../../hooks/useWatched';
import {unitChoices} from '../../../lib/units';
import type {DraftEditor} from '../../../outbox/drafts/draftEditor';
import {useFormUnits} from '../hooks/useFormUnits';

export const UnitPicker = memo(function UnitPicker({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const chart = useOrgChart();
  const unitId = useWatchedPart(editor, ({draft}) => draft.unitId);
  const {units} = useFormUnits(useWatchedPart(editor, ({draft}) => draft.form));
  const [open, setOpen] = useState(false);
  if (!chart) return null;

  const name = chart.unit(unitId)?.name ?? t('unit.unknown');
  return (
    <>
      <Touchable
        aria-label={t('unit.button', {name})}
        disabled={units.length === 0}
        className="min-h-12 max-w-full flex-row items-center gap-1 rounded-full bg-tint pl-4 pr-3"
        onPress={() => setOpen(true)}>
        <Text tone="action" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon as={ChevronDown} tone="action" size={18} />
      </Touchable>
      {open && (
        <ChoiceDialog
          title={t('unit.title')}
          choices={unitChoices(chart, units)}
          chosen={unitId}
          onPress={id => id !== unitId && editor.setUnit(id)}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
});
