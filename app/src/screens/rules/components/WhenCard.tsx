import {CONDITION_KINDS, testableFields} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ChipGroup} from '../../../components/basics/Chip';
import {SelectField} from '../../../components/inputs/SelectField';
import {ruleFields} from '../../../lib/ruleSentence';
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
  rule: {templateId, condition},
  change,
  save,
}: RuleDraft): ReactNode {
  const {t} = useTranslation('rules');
  const {kind, fieldKey, value} = condition;
  if (kind !== 'equals' && kind !== 'scaleAtMost') return null;

  const formsAsking = (key: string): string =>
    forms
      .filter(({fields}) => fields.some(field => field.key === key))
      .map(({name}) => name)
      .join(', ');
  const choices = testableFields(kind, ruleFields(forms, templateId)).map(
    ({key, label}) => ({
      value: key,
      label,
      detail: templateId === null ? formsAsking(key) : undefined,
    }),
  );
  const keepsValue = (key: string | null): boolean =>
    kind === 'scaleAtMost' || key === fieldKey;
  return (
    <SelectField
      label={t('when.question')}
      placeholder={t('when.choose')}
      hint={choices.length === 0 ? t(`when.noQuestion.${kind}`) : undefined}
      error={save.problemAt('condition.fieldKey')}
      choices={
        kind === 'equals'
          ? choices
          : [{value: null, label: t('when.anyScale')}, ...choices]
      }
      chosen={fieldKey}
      onPress={key =>
        change({
          condition: {
            kind,
            fieldKey: key,
            value: keepsValue(key) ? value : null,
          },
        })
      }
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
        field={ruleFields(scene.forms, rule.templateId).find(
          ({key}) => key === condition.fieldKey,
        )}
        error={save.problemAt('condition.value')}
        onChange={value => change({condition: {...condition, value}})}
      />
    </Card>
  );
}
