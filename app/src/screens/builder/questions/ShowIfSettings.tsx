import {
  fieldsAbove,
  testableFields,
  testsAnswers,
  type Field,
  type ShowIf,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/basics/Chip';
import {SelectField} from '../../../components/inputs/SelectField';
import {ValueField} from '../../rules/components/ValueField';
import {freshCondition} from '../../rules/ruleForm';
import {hasFlags, sourceOf} from '../outline/followUps';
import {useQuestionWords} from './useQuestionWords';
import type {FieldTyping} from './useTypedField';

/** The likeliest first. */
const KINDS = ['flagged', 'scaleAtMost', 'equals'] as const;
type Kind = (typeof KINDS)[number];

const ANY_FLAGGED: ShowIf[] = [
  freshCondition('flagged'),
  {...freshCondition('flagged'), inSection: true},
];

function kindsFor(source: Field): Kind[] {
  return KINDS.filter(kind => testableFields(kind, [source]).length > 0);
}

/** The same for two conditions that read the same questions. */
function subjectOf(showIf: ShowIf | undefined): string {
  if (!showIf || !testsAnswers(showIf.kind)) return 'always';
  const {fieldKey, kind, inSection = false} = showIf;
  return JSON.stringify(fieldKey ?? [kind, inSection]);
}

/** Whether a question is always shown, or only after some answer above it. */
export function ShowIfSettings({
  typed,
  change,
  problemAt,
  anchor,
  above,
}: FieldTyping & {above: readonly Field[]}): ReactNode {
  const {t} = useTranslation(['builder', 'rules']);
  const words = useQuestionWords();
  const {showIf} = typed;
  const chosen = subjectOf(showIf);
  const source = sourceOf(typed, above);

  function isOfUse(condition: ShowIf): boolean {
    const read = fieldsAbove<Pick<Field, 'section' | 'flagged'>>(
      [...above, {section: typed.section.trim()}],
      above.length,
      condition,
    );
    return (
      read.some(hasFlags) && (!condition.inSection || Boolean(read[0]?.section))
    );
  }
  const onAny = [
    ...ANY_FLAGGED.filter(isOfUse),
    ...(showIf?.fieldKey === null ? [showIf] : []),
  ];
  const offers: {condition?: ShowIf; label: string; detail?: string}[] = [
    {label: t('showIf.always')},
    ...onAny.map(condition => ({condition, label: words.condition(condition)})),
    ...[...above].reverse().flatMap(field =>
      kindsFor(field)
        .slice(0, 1)
        .map(kind => ({
          condition: {...freshCondition(kind), fieldKey: field.key},
          label: t('showIf.dependsOn', {question: field.label}),
          detail:
            field.showIf &&
            words.condition(field.showIf, sourceOf(field, above)),
        })),
    ),
  ];
  const subjects = new Map(
    offers.map(offer => [subjectOf(offer.condition), offer]),
  );
  if (subjects.size === 1 && !showIf) return null;

  const kinds = source ? kindsFor(source) : [];
  const kind = kinds.find(one => one === showIf?.kind);
  const hasValue = kind !== undefined && kind !== 'flagged';
  const error = problemAt('showIf');
  return (
    <View ref={anchor('showIf')} collapsable={false} className="gap-4">
      <SelectField
        label={t('showIf.title')}
        placeholder={t('showIf.gone')}
        error={error && !hasValue ? t('showIf.neverMet') : undefined}
        choices={[...subjects].map(([value, offer]) => ({value, ...offer}))}
        chosen={chosen}
        onPress={subject =>
          subject !== chosen &&
          change({showIf: subjects.get(subject)?.condition})
        }
      />
      {source && (kinds.length > 1 || !kind) && (
        <ChipGroup<Kind>
          label={t('rules:when.condition')}
          values={kinds}
          labelOf={one => t(`rules:when.kind.${one}`)}
          chosen={kind}
          onPress={one =>
            one !== kind &&
            change({showIf: {...freshCondition(one), fieldKey: source.key}})
          }
        />
      )}
      {showIf && hasValue && (
        <ValueField
          condition={showIf}
          field={source}
          error={error}
          onChange={value => change({showIf: {...showIf, value}})}
        />
      )}
    </View>
  );
}
