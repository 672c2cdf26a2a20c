import {
  flaggedAnswerRule,
  LIMITS,
  runsWholeOrganisation,
  type OrgChart,
  type Template,
} from '@crewline/domain';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useAlertRules, useRuleChanges} from '../../../hooks/data/useAlertRules';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';
import {toggled} from '../../../lib/lists';
import {
  coversEveryFlag,
  offeredRules,
  type FormStart,
  type OfferedRule,
} from '../offeredRules';
import {hasFlags} from '../outline/followUps';
import type {FormEdits} from './useFormEdits';

/** Apart from the places of a new form's own rules. */
const FLAG_RULE_PLACE = -1;

export interface RuleOffer {
  offered: OfferedRule[];
  mayAdd: boolean;
  toggle(rule: OfferedRule): void;
  /** Those that the next save adds. */
  chosen: OfferedRule[];
  /** Of those, the ones that a new form takes along. */
  sentWithForm: OfferedRule[];
  /** Adds the rule for flagged answers, once the flags themselves are stored. */
  complete(): Promise<void>;
}

/** The rules of an example or a copied form, and one for any flagged answer when a form gets its first flags. */
export function useOfferedRules(
  chart: OrgChart,
  form: Template | undefined,
  start: FormStart,
  {base, content}: FormEdits,
): RuleOffer {
  const mayAdd = runsWholeOrganisation(chart, useSelf());
  const {addRule} = useRuleChanges();
  const [declined, setDeclined] = useUnsavedState<number[]>('declined', []);
  const [hadFlags, setHadFlags] = useUnsavedState(
    'hadFlags',
    base.fields.some(hasFlags),
  );
  const [flagRuleId] = useState(() => uuid());
  const templateId = form?.id ?? start.id;
  const gainsFlags = !hadFlags && content.fields.some(hasFlags);
  const existing = useAlertRules(mayAdd && gainsFlags).data ?? [];

  const flagRule = {...flaggedAnswerRule(), templateId, place: FLAG_RULE_PLACE};
  const offered = form ? [] : offeredRules(start, content);
  if (gainsFlags && !coversEveryFlag([...offered, ...existing], templateId))
    offered.push(flagRule);
  const chosen = offered
    .filter(({place}) => mayAdd && !declined.includes(place))
    .slice(0, LIMITS.rulesWithForm);

  return {
    offered,
    chosen,
    mayAdd,
    toggle: ({place}) => setDeclined(toggled(declined, place)),
    sentWithForm: chosen.filter(rule => rule !== flagRule),
    async complete() {
      if (chosen.includes(flagRule))
        await addRule({...flagRule, id: flagRuleId});
      if (gainsFlags) setHadFlags(true);
    },
  };
}
