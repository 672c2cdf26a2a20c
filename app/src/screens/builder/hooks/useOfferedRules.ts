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
  /** Those that the next save adds. */
  chosen: OfferedRule[];
  mayAdd: boolean;
  toggle(rule: OfferedRule): void;
  /** After the form is stored. A new one has taken its rules along, and an older one gets them now. */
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

  const offered = form ? [] : offeredRules(start, content);
  if (gainsFlags && !coversEveryFlag([...offered, ...existing], templateId))
    offered.push({
      ...flaggedAnswerRule(),
      id: flagRuleId,
      templateId,
      place: FLAG_RULE_PLACE,
    });
  const chosen = offered
    .filter(({place}) => mayAdd && !declined.includes(place))
    .slice(0, LIMITS.rulesWithForm);

  return {
    offered,
    chosen,
    mayAdd,
    toggle: ({place}) => setDeclined(toggled(declined, place)),
    async complete() {
      if (form) await Promise.all(chosen.map(addRule));
      if (gainsFlags) setHadFlags(true);
    },
  };
}
