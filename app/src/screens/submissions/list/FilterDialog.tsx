import {coveredUnits, PRIORITIES, STATUSES} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {ChipGroup} from '../../../components/basics/Chip';
import {Text} from '../../../components/basics/Text';
import {Dialog} from '../../../components/dialogs/Dialog';
import {SelectField} from '../../../components/inputs/SelectField';
import {DateField} from '../../../components/wheel/DateField';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useFormNames} from '../../../hooks/data/useFormNames';
import {unitChoices} from '../../../lib/units';
import {ExportButton} from '../filing/ExportButton';
import {useIsWideDesk} from '../useIsWideDesk';
import type {Filters, ListChoices} from './useListChoices';
import {useListZone} from './useListZone';

const HALF = 'min-w-[45%] max-w-full grow basis-text-[9rem]';

export function FilterDialog({
  choices,
  onDismiss,
}: {
  choices: ListChoices;
  onDismiss(): void;
}): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const isWideDesk = useIsWideDesk();
  const chart = useOrgChart();
  const self = useSelf();
  const {zone, isElsewhere} = useListZone();
  const forms = [...useFormNames()]
    .map(([value, label]) => ({value, label}))
    .sort((a, b) => a.label.localeCompare(b.label));
  const units = chart ? unitChoices(chart, coveredUnits(chart, self)) : [];

  const [filters, setFilters] = useState(choices.filters);
  const change = (part: Filters): void => setFilters({...filters, ...part});
  const {status, priority, from, to} = filters;
  // A bookmark can name a unit or form that is no longer among the choices.
  const unitName = filters.unitId && chart?.unit(filters.unitId)?.name;
  const backwards = Boolean(from && to && from > to);

  function apply(chosen: Filters): void {
    choices.setFilters(chosen);
    onDismiss();
  }

  return (
    <Dialog
      title={t('filter.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            fill="tint"
            className="grow"
            label={t('filter.clear')}
            onPress={() => apply({})}
          />
          <Button
            className="grow"
            label={t('filter.apply')}
            disabled={backwards}
            onPress={() => apply(filters)}
          />
        </>
      }>
      <ChipGroup
        label={t('facts.status')}
        values={STATUSES}
        labelOf={value => t(`common:status.${value}`)}
        chosen={status}
        onPress={value =>
          change({status: value === status ? undefined : value})
        }
      />
      <ChipGroup
        label={t('facts.priority')}
        values={PRIORITIES}
        labelOf={value => t(`common:priority.${value}`)}
        chosen={priority}
        onPress={value =>
          change({priority: value === priority ? undefined : value})
        }
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <SelectField
          label={t('facts.form')}
          className={HALF}
          choices={[{value: undefined, label: t('filter.anyForm')}, ...forms]}
          chosen={filters.templateId}
          placeholder={t('filter.oneForm')}
          onPress={templateId => change({templateId})}
        />
        <SelectField
          label={t('facts.unit')}
          className={HALF}
          choices={[{value: undefined, label: t('filter.anyUnit')}, ...units]}
          chosen={filters.unitId}
          placeholder={unitName ?? t('filter.oneUnit')}
          onPress={unitId => change({unitId})}
        />
        <DateField
          label={t('filter.from')}
          className={HALF}
          placeholder={t('filter.anyDay')}
          value={from}
          onChange={day => change({from: day})}
        />
        <DateField
          label={t('filter.to')}
          className={HALF}
          placeholder={t('filter.anyDay')}
          value={to}
          error={backwards ? t('filter.backwards') : undefined}
          onChange={day => change({to: day})}
        />
      </View>
      {isElsewhere && (
        <Text variant="detail" tone="soft">
          {t('filter.zone', {zone})}
        </Text>
      )}
      {!isWideDesk && !backwards && (
        <ExportButton filters={{...choices.scope, ...filters}} />
      )}
    </Dialog>
  );
}
