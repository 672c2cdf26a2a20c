import {
  ROLES,
  roleAssignmentSchema,
  type OrgChart,
  type Role,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {ChipGroup} from '../../../components/basics/Chip';
import {SelectField} from '../../../components/inputs/SelectField';
import {usePlaceChoices} from '../components/usePlaceChoices';

/** A null unit is the whole organisation, so one that is not chosen yet is undefined. */
export const chosenRoleSchema = roleAssignmentSchema.extend({
  unitId: z
    .custom<string | null | undefined>()
    .pipe(z.string('required').nullable()),
});
export type ChosenRole = z.input<typeof chosenRoleSchema>;

export function RoleChips({
  role,
  onChange,
}: {
  role: Role;
  onChange(role: Role): void;
}): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  return (
    <ChipGroup
      label={t('role.label')}
      hint={t(`role.does.${role}`)}
      values={ROLES}
      labelOf={each => t(`common:role.${each}`)}
      chosen={role}
      onPress={onChange}
    />
  );
}

interface RoleFieldsProps {
  chart: OrgChart;
  value: ChosenRole;
  unitError: string | undefined;
  onChange(value: ChosenRole): void;
}

export function RoleFields({
  chart,
  value: {role, unitId},
  unitError,
  onChange,
}: RoleFieldsProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const places = usePlaceChoices(
    chart,
    role === 'admin' ? t('common:wholeOrganisation') : undefined,
  );
  const hint = places[0]?.value === null ? 'role.unitOrAll' : 'role.unitHint';
  return (
    <>
      <SelectField<ChosenRole['unitId']>
        label={t('role.unit')}
        hint={t(places.length > 0 ? hint : 'role.noUnits')}
        placeholder={t('role.chooseUnit')}
        error={unitError}
        choices={places}
        chosen={unitId}
        onPress={next => onChange({role, unitId: next})}
      />
      <RoleChips
        role={role}
        onChange={next =>
          onChange({
            role: next,
            unitId: next === 'admin' ? unitId : (unitId ?? undefined),
          })
        }
      />
    </>
  );
}
