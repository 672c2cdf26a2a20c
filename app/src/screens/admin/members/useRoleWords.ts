import type {OrgChart, RoleAssignment} from '@crewline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** "Leader, Crew 4" */
export function useRoleWords(
  chart: OrgChart,
): (held: RoleAssignment) => string {
  const {t} = useTranslation();
  return useMemo(() => {
    // Translated once, because a search words thousands of roles.
    const roles = t('role', {returnObjects: true});
    const whole = t('wholeOrganisation');
    return ({role, unitId}) =>
      `${roles[role] ?? roles.unknown}, ${unitId === null ? whole : (chart.unit(unitId)?.name ?? '')}`;
  }, [t, chart]);
}
