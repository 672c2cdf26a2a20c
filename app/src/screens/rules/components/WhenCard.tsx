import {
  CONDITION_KINDS,
  findOption,
  testableFields,
  testsAnswers,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ChipGroup} from '../../../components/basics/Chip';
import {SelectField} from '../../../components/inputs/SelectField';
import {fieldOfRule, ruleFields} from '../../../lib/ruleSentence';
import {freshCondition, onForm} from '../ruleForm';
import type {RuleDraft} from '../useRuleDraft';
import {ValueField} from './ValueField';

function FormField({scene: {forms}, rule, change, save}: RuleDraft): ReactNode {
  const {t} = useTranslation('rules');
  const choices = forms
    .filter(({id, status}) => status !== 'archived' || id === rule.templateId)
    .map(({id, name, status}) => ({
      value: id,
      label: name,
      detail: status === 'published' ? undefined : t('when.notLive'),
    }));
  return (
    <SelectField
      label={t('when.form')}
      error={save.problemAt('templateId')}
      choices={[{value: null, label: t('when.anyForm')}, ...choices]}
      chosen={rule.templateId}
      onPress={templateId => change(onForm(rule, templateId, forms))}
    />
  );
}

function QuestionField({
  scene: {forms},
  rule,
  change,
  save,
}: RuleDraft): ReactNode {
  const {t} = useTranslation('rules');
  const {templateId, fieldLabel} = rule;
  const {kind, fieldKey, value} = rule.condition;
  if (!testsAnswers(kind)) return null;

  // Chosen by place, since questions of different forms can share a key.
  const fields = testableFields(kind, ruleFields(forms, templateId));
  const chosen = fields.findIndex(
    ({key, label}) =>
      key === fieldKey &&
      (templateId !== null || findOption([label], fieldLabel ?? label)),
  );
  const choices = fields.map(({label, formNames}, place) => ({
    value: place,
    label,
    detail: templateId === null ? formNames.join(', ') : undefined,
  }));

  function choose(place: number | null): void {
    if (place === chosen) return;
    const field = place === null ? undefined : fields[place];
    change({
      fieldLabel: field?.label ?? null,
      follows: [],
      condition: {
        kind,
        fieldKey: field?.key ?? null,
        value: kind === 'scaleAtMost' ? value : null,
      },
    });
  }

  const lost = kind === 'flagged' ? 'flagGone' : 'questionGone';
  const noChoice =
    choices.length === 0 ? t(`when.noQuestion.${kind}`) : undefined;
  const hint =
    fieldKey !== null && chosen < 0
      ? t(`when.${lost}`, {question: fieldLabel ?? fieldKey})
      : noChoice;

  return (
    <SelectField
      label={t('when.question')}
      placeholder={t('when.choose')}
      hint={hint}
      error={save.problemAt('condition.fieldKey')}
      choices={
        kind === 'equals'
          ? choices
          : [{value: null, label: t(`when.anyQuestion.${kind}`)}, ...choices]
      }
      chosen={fieldKey === null ? null : chosen}
      onPress={choose}
    />
  );
}

export function WhenCard(draft: RuleDraft): ReactNode {
  const {t} = useTranslation('rules');
  const {scene, rule, change, save} = draft;
  const {condition} = rule;
  return (
    <Card holdsFields title={t('when.title')}>
      <FormField {...draft} />
      <ChipGroup
        label={t('when.condition')}
        values={CONDITION_KINDS}
        labelOf={kind => t(`when.kind.${kind}`)}
        chosen={condition.kind}
        onPress={kind =>
          kind !== condition.kind && change({condition: freshCondition(kind)})
        }
      />
      <QuestionField {...draft} />
      <ValueField
        condition={condition}
        field={fieldOfRule(rule, scene.forms)}
        error={save.problemAt('condition.value')}
        onChange={value => change({condition: {...condition, value}})}
      />
    </Card>
  );
}
