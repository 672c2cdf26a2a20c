import {isSerious, type Priority} from '../priority';
import type {RecordPlace} from '../scope';
import type {AlertRule} from '../wire/alerts';
import {planChaseStep} from './chase';
import {matchRules, type FilledForm} from './conditions';
import {
  noticesFor,
  oncePerChannel,
  ruleRecipients,
  type Chain,
  type Notice,
} from './recipients';

/** A new report's priority, and who is told of it. */
export function planArrival(
  setup: Chain & {rules: readonly AlertRule[]},
  form: FilledForm,
  place: RecordPlace,
): {priority: Priority; notices: Notice[]} {
  const {priority, matched} = matchRules(setup.rules, form);
  // Sorted so that the rule credited with a shared delivery does not depend on their order either.
  const named = matched
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap(rule =>
      ruleRecipients(setup.chart, rule, place.originUnitId).map(member => ({
        rule,
        member,
      })),
    );
  const byRule = named.flatMap(({rule, member}) =>
    noticesFor(member, rule.channels, priority, rule.id),
  );

  const fallsToChain = isSerious(priority)
    ? byRule.every(({memberId}) => memberId === place.authorId)
    : matched.length > 0 && named.length === 0;
  const byChain = fallsToChain
    ? planChaseStep(setup, {...place, priority}, [])?.notices
    : undefined;
  return {priority, notices: oncePerChannel([...byRule, ...(byChain ?? [])])};
}
