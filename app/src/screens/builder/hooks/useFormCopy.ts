import {
  fitsLength,
  latestContent,
  LIMITS,
  runsWholeOrganisation,
  type TemplateWithRules,
} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAlertRules} from '../../../hooks/data/useAlertRules';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {understandsForm, understandsRule} from '../../../lib/understood';
import type {EditableForms} from './useEditableForms';

interface FormCopy {
  copy: TemplateWithRules | undefined;
  /** The original's rules, while they are still to come. */
  awaited: UseQueryResult | undefined;
}

/** A form with its rules, taken once, so that later edits to the original stay out of the copy. */
export function useFormCopy(
  originalId: string | undefined,
  known: EditableForms['known'],
): FormCopy {
  const {t} = useTranslation('builder');
  const self = useSelf();
  const original = known?.forms.find(
    form => form.id === originalId && understandsForm(form),
  );
  const readsRules =
    known !== undefined &&
    original !== undefined &&
    runsWholeOrganisation(known.chart, self);
  const rules = useAlertRules(readsRules);
  const awaited =
    readsRules && (!rules.data || rules.isFetching) ? rules : undefined;
  const [taken, setTaken] = useState<{of: string; copy: TemplateWithRules}>();
  if (taken && taken.of === originalId)
    return {copy: taken.copy, awaited: undefined};

  if (original && !awaited) {
    const content = latestContent(original);
    const name = t('copy.name', {name: content.name});
    const alertRules = (readsRules ? (rules.data ?? []) : []).filter(
      rule =>
        rule.active &&
        rule.templateId === original.id &&
        understandsRule(rule, [original]),
    );
    setTaken({
      of: original.id,
      copy: {
        ...content,
        name: fitsLength(name, LIMITS.name) ? name : content.name,
        alertRules,
      },
    });
  }
  return {copy: undefined, awaited};
}
