import {coveredUnits} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectChip} from '../../../components/inputs/SelectChip';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {unitChoices} from '../../../lib/units';

interface UnitFilterProps {
  unitId: string | undefined;
  onChange(unitId: string | undefined): void;
}

export function UnitFilter({unitId, onChange}: UnitFilterProps): ReactNode {
  const {t} = useTranslation('trends');
  const chart = useOrgChart();
  const self = useSelf();
  if (!chart) return null;
  const name = (unitId && chart.unit(unitId)?.name) ?? t('allUnits');
  return (
    <SelectChip
      on="page"
      summary={name}
      label={`${t('unit')}: ${name}`}
      title={t('unit')}
      choices={[
        {value: undefined, label: t('allUnits')},
        ...unitChoices(
          chart,
          coveredUnits(chart, self, ['leader', 'manager', 'admin']),
        ),
      ]}
      chosen={unitId}
      onPress={onChange}
    />
  );
}
