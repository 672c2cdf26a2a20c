import {isAtLeast, isConfidential, type Template} from '@crewline/domain';

const USUAL_COUNT = 3;

type Form = Pick<Template, 'id' | 'defaultPriority' | 'sendToUnitId'>;

/**
 * The three most urgent forms, and of the others the one that I report on most. Routine forms fill any
 * gap. `forms` is most urgent first, and tiles keep that order, so that each stays where a thumb expects it.
 */
export function tilesOf<Tile extends Form>(
  forms: readonly Tile[],
  myReports: readonly {templateId: string}[],
): Tile[] {
  const uses = new Map<string, number>();
  for (const {templateId} of myReports)
    uses.set(templateId, (uses.get(templateId) ?? 0) + 1);
  const usesOf = ({id}: Tile): number => uses.get(id) ?? 0;

  const offered = forms.filter(form => !isConfidential(form));
  const urgent = offered
    .filter(({defaultPriority}) => isAtLeast(defaultPriority, 'medium'))
    .slice(0, USUAL_COUNT);
  const others = offered
    .slice(urgent.length)
    .sort((a, b) => usesOf(b) - usesOf(a));
  const room = Math.max(
    USUAL_COUNT - urgent.length,
    others.some(usesOf) ? 1 : 0,
  );
  const chosen = [...urgent, ...others.slice(0, room)];
  return offered.filter(form => chosen.includes(form));
}
