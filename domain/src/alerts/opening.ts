import {isHiddenFrom} from '../confidential';
import {isSerious} from '../priority';
import type {RecordState} from '../status';
import type {AlertRule} from '../wire/alerts';
import type {Member} from '../wire/organisations';
import {chaseLevels} from './chase';
import {
  hopRecipients,
  messagesTo,
  ruleRecipients,
  type Chain,
  type PlannedMessage,
} from './recipients';
import {whyNotSend} from './stillNeeded';

/**
 * The active people that a rule names. With none, those who have left, so that admins see it fail.
 * No rule tells of a confidential record to someone who cannot read it.
 */
function namedBy(
  {chart}: Chain,
  record: RecordState,
  rule: AlertRule,
): Member[] {
  const active = ruleRecipients(chart, rule, record.originUnitId);
  const named =
    active.length > 0
      ? active
      : rule.recipientMemberIds.flatMap(id => chart.person(id) ?? []);
  return named.filter(person => !isHiddenFrom(chart, person, record));
}

/** Who is told when a record arrives, with the `rules` that match it, or has to wait anew, with none. */
export function openingMessages(
  chain: Chain,
  record: RecordState,
  rules: readonly AlertRule[],
): PlannedMessage[] {
  const {priority, status} = record;
  // Sorted so that the rule credited with a shared delivery does not depend on their order.
  const byRule = [...rules]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap(rule =>
      namedBy(chain, record, rule).flatMap(({id}) =>
        messagesTo(id, rule.channels, priority, rule.id),
      ),
    );

  const fallsToNearest = (rule: AlertRule): boolean =>
    record.confidential === true ||
    (rule.recipientRoles.includes('leader') &&
      !namedBy(chain, record, rule).some(({active}) => active));
  if (
    !isSerious(priority) &&
    status !== 'escalated' &&
    !rules.some(fallsToNearest)
  )
    return byRule;

  const hearsByRule = (id: string): boolean =>
    byRule.some(
      message =>
        message.memberId === id &&
        !whyNotSend({...chain, rules}, record, message),
    );
  const nearest = chaseLevels(chain, record)[0]?.people ?? [];
  return [
    ...byRule,
    ...nearest
      .filter(({id}) => !hearsByRule(id))
      .flatMap(({id}) =>
        messagesTo(id, chain.organisation.chainChannels, priority),
      ),
  ];
}

/** `record` is as the hop leaves it. */
export function hopMessages(
  {chart, organisation}: Chain,
  {unitId, priority}: RecordState,
  escalatedById: string,
): PlannedMessage[] {
  return hopRecipients(chart, unitId, escalatedById).people.flatMap(({id}) =>
    messagesTo(id, organisation.chainChannels, priority),
  );
}
