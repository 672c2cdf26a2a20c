import {coveredUnits, READING_ROLES} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectChip} from '../../../components/inputs/SelectChip';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {unitChoices} from '../../../lib/units';

interface UnitFilterProps {
  unitId: string | undefined;
  onChange(unitId: string | undefined): void;
}

/** Nothing for someone with one unit. */
export function UnitFilter({unitId, onChange}: UnitFilterProps): ReactNode {
  const {t} = useTranslation('tasks');
  const chart = useOrgChart();
  const self = useSelf();
  const units = chart ? coveredUnits(chart, self, READING_ROLES) : [];
  if (!chart || (units.length < 2 && !unitId)) return null;
  const name = (unitId && chart.unit(unitId)?.name) ?? t('list.allUnits');
  return (
    <SelectChip
      on="page"
      summary={name}
      label={`${t('facts.unit')}: ${name}`}
      title={t('facts.unit')}
      choices={[
        {value: undefined, label: t('list.allUnits')},
        ...unitChoices(chart, units),
      ]}
      chosen={unitId}
      onPress={onChange}
    />
  );
}
