import {createOrgChart, type OrgChart} from './orgChart';
import {fillableUnits} from './scope';
import type {Contact, Unit} from './wire/organisations';

export interface FormLoss<Form> {
  people: Contact[];
  forms: Form[];
}

/** Who on a unit or under it could no longer fill which forms, once it is moved or archived. Those who lose the same are together. */
export function formsLost<
  Form extends {id: string; unitIds: readonly string[]},
>(
  chart: OrgChart,
  changed: Unit,
  published: readonly Form[],
): FormLoss<Form>[] {
  const after = createOrgChart(
    chart.units.map(unit => (unit.id === changed.id ? changed : unit)),
    [],
  );
  // A crew's members hold the same role, so it is worked out once for them all.
  const byRoles = new Map<string, Form[]>();
  function lostBy(person: Contact): Form[] {
    const roles = JSON.stringify(person.roles);
    const forms =
      byRoles.get(roles) ??
      published.filter(
        ({unitIds}) =>
          fillableUnits(chart, person, unitIds).length > 0 &&
          fillableUnits(after, person, unitIds).length === 0,
      );
    byRoles.set(roles, forms);
    return forms;
  }

  const losses = new Map<string, FormLoss<Form>>();
  const people = chart.subtree(changed.id).flatMap(({id}) => chart.holders(id));
  for (const person of new Set(people)) {
    const forms = lostBy(person);
    if (forms.length === 0) continue;
    const key = forms.map(({id}) => id).join();
    const loss = losses.get(key) ?? {people: [], forms};
    loss.people.push(person);
    losses.set(key, loss);
  }
  return [...losses.values()];
}
