import type {Priority} from '../priority';

export const TEXT_WINDOW_MS = 15 * 60_000;
const FIRST_TEXTS = 5;
const KEPT_FOR_CRITICAL = 5;
const SUMMARY_MS = 60_000;

export type TextAllowance = 'first' | 'critical' | 'summary';

export interface TextShare<Alert> {
  texts: {allowance: TextAllowance; alerts: [Alert, ...Alert[]]}[];
  held: Alert[];
  heldUntilMs: number;
}

/**
 * A person gets their first five texts in 15 minutes at once, and five more if critical. After that,
 * one a minute sums up the rest. `recent` holds their texts of the last 15 minutes.
 */
export function shareOutTexts<Alert extends {priority: Priority}>(
  recent: readonly {allowance: TextAllowance; atMs: number}[],
  alerts: readonly Alert[],
  nowMs: number,
): TextShare<Alert> {
  const sent = [...recent];
  const texts: TextShare<Alert>['texts'] = [];
  const rest: Alert[] = [];

  function allowanceFor({priority}: Alert): TextAllowance | null {
    if (sent.length < FIRST_TEXTS) return 'first';
    const kept = sent.filter(({allowance}) => allowance === 'critical');
    return priority === 'critical' && kept.length < KEPT_FOR_CRITICAL
      ? priority
      : null;
  }

  for (const alert of alerts) {
    const allowance = allowanceFor(alert);
    if (allowance) {
      texts.push({allowance, alerts: [alert]});
      sent.push({allowance, atMs: nowMs});
    } else {
      rest.push(alert);
    }
  }

  const paced = sent.filter(({allowance}) => allowance !== 'critical');
  const heldUntilMs = Math.max(...paced.map(({atMs}) => atMs)) + SUMMARY_MS;
  const [first, ...others] = rest;
  if (!first || nowMs < heldUntilMs) return {texts, held: rest, heldUntilMs};
  texts.push({allowance: 'summary', alerts: [first, ...others]});
  return {texts, held: [], heldUntilMs};
}
