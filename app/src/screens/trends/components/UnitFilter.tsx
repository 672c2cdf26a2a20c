import {coveredUnits} from '@crewline/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChoiceDialog} from '../../../components/ChoiceDialog';
import {useOrgChart, useSelf} from '../../../hooks/organisation';
import {unitChoices} from '../../../lib/units';

interface UnitFilterProps {
  unitId: string | undefined;
  onChange(unitId: string | undefined): void;
}

export function UnitFilter({unitId, onChange}: UnitFilterProps): ReactNode {
  const {t} = useTranslation('trends');
  const chart = useOrgChart();
  const self = useSelf();
  const [open, setOpen] = useState(false);
  if (!chart) return null;
  const name = (unitId && chart.unit(unitId)?.name) ?? t('allUnits');
  return (
    <>
      <Chip
        on="gradient"
        icon={ChevronDown}
        label={name}
        aria-label={`${t('unit')}: ${name}`}
        className="self-start"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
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
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
