import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectChip} from '../../../components/inputs/SelectChip';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {unitChoices} from '../../../lib/units';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useFormUnits} from '../hooks/useFormUnits';

export const UnitPicker = memo(function UnitPicker({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const chart = useOrgChart();
  const unitId = useWatchedPart(editor, ({draft}) => draft.unitId);
  const form = useWatchedPart(editor, ({draft}) => draft.form);
  const {units} = useFormUnits(form);
  if (!chart || form.sendToUnitId) return null;

  const name = chart.unit(unitId)?.name ?? t('unit.unknown');
  const label = t('unit.button', {name});
  return (
    <SelectChip
      on="page"
      summary={label}
      label={label}
      title={t('unit.title')}
      choices={unitChoices(chart, units)}
      chosen={unitId}
      onPress={id => id !== unitId && editor.setUnit(id)}
    />
  );
});
