import {coveredUnits, type Role, type TrendsQuery} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormNames} from '../../hooks/data/useFormNames';
import {useListZone} from '../../hooks/data/useListZone';
import {useOrgChart, useSelf} from '../../hooks/data/useOrganisation';
import {unitChoices} from '../../lib/units';
import {Text} from '../basics/Text';
import {SelectField} from '../inputs/SelectField';
import {DateField} from '../wheel/DateField';

const WRAPPING = 'flex-row flex-wrap gap-x-2 gap-y-4';
/** Pairs wrap together, so the four never split three and one. */
const PAIR = `max-w-full grow basis-text-[24rem] ${WRAPPING}`;
const HALF = 'max-w-full grow basis-text-[9rem]';

interface FilterFieldsProps {
  filters: TrendsQuery;
  onChange(part: TrendsQuery): void;
  /** Whose units are offered. By default, any role of mine. */
  roles?: readonly Role[];
  /** What each date means while it is empty. */
  unset: Record<'from' | 'to', string>;
  errors: {from?: string; to?: string};
}

/** The form, unit and days by which the list and Trends are both narrowed. */
export function FilterFields({
  filters,
  onChange,
  roles,
  unset,
  errors,
}: FilterFieldsProps): ReactNode {
  const {t} = useTranslation('submissions');
  const chart = useOrgChart();
  const self = useSelf();
  const {zone, isElsewhere} = useListZone();
  const forms = [...useFormNames()]
    .map(([value, label]) => ({value, label}))
    .sort((a, b) => a.label.localeCompare(b.label));
  const units = chart
    ? unitChoices(chart, coveredUnits(chart, self, roles))
    : [];
  // A bookmark can name a unit or form that is no longer among the choices.
  const unitName = filters.unitId && chart?.unit(filters.unitId)?.name;

  return (
    <>
      <View className={WRAPPING}>
        <View className={PAIR}>
          <SelectField
            label={t('facts.form')}
            className={HALF}
            choices={[{value: undefined, label: t('filter.anyForm')}, ...forms]}
            chosen={filters.templateId}
            placeholder={t('filter.oneForm')}
            onPress={templateId => onChange({templateId})}
          />
          <SelectField
            label={t('facts.unit')}
            className={HALF}
            choices={[{value: undefined, label: t('filter.anyUnit')}, ...units]}
            chosen={filters.unitId}
            placeholder={unitName ?? t('filter.oneUnit')}
            onPress={unitId => onChange({unitId})}
          />
        </View>
        <View className={PAIR}>
          {(['from', 'to'] as const).map(end => (
            <DateField
              key={end}
              label={t(`filter.${end}`)}
              className={HALF}
              placeholder={unset[end]}
              value={filters[end]}
              error={errors[end]}
              onChange={day => onChange({[end]: day})}
            />
          ))}
        </View>
      </View>
      {isElsewhere && (
        <Text variant="detail" tone="soft">
          {t('filter.zone', {zone})}
        </Text>
      )}
    </>
  );
}
