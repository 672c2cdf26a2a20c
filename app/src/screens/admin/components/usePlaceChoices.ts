import {administers, coveredUnits, type OrgChart} from '@crewline/domain';
import {useMemo} from 'react';
import type {Choice} from '../../../components/dialogs/ChoiceDialog';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {unitChoices} from '../../../lib/units';

/** The live units that I run. With a label for it, the place above the tree comes first, if I run that. */
export function usePlaceChoices(
  chart: OrgChart,
  aboveTheTree: string | undefined,
): Choice<string | null>[] {
  const self = useSelf();
  return useMemo(() => {
    const units = unitChoices(
      chart,
      coveredUnits(chart, self, ['admin']).filter(({archived}) => !archived),
    );
    return aboveTheTree && administers(chart, self, null)
      ? [{value: null, label: aboveTheTree}, ...units]
      : units;
  }, [chart, self, aboveTheTree]);
}
