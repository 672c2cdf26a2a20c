import {fillableUnits, type Unit} from '@crewline/domain';
import {useMemo} from 'react';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';

interface FormUnits {
  /** Those that I can fill the form for. */
  units: Unit[];
  /** My primary unit. When the form does not reach it, the first one under it, or else the first of all. */
  usual: Unit | undefined;
}

export function useFormUnits(form: {unitIds: string[]} | undefined): FormUnits {
  const chart = useOrgChart();
  const self = useSelf();
  const {primaryUnitId} = useWorkspace().membership;
  const unitIds = form?.unitIds;
  return useMemo(() => {
    if (!chart || !unitIds) return {units: [], usual: undefined};
    const units = fillableUnits(chart, self, unitIds);
    const offered = new Set(units);
    const near = chart.subtree(primaryUnitId).find(unit => offered.has(unit));
    return {units, usual: near ?? units[0]};
  }, [chart, self, unitIds, primaryUnitId]);
}
