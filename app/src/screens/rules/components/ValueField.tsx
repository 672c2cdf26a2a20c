import {
  conditionLevel,
  PRIORITIES,
  writeNumber,
  type Condition,
  type Field,
  type Priority,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/basics/Chip';
import {Labelled} from '../../../components/inputs/Labelled';
import {ScalePicker} from '../../../components/inputs/ScalePicker';
import {SelectField} from '../../../components/inputs/SelectField';
import {TextField} from '../../../components/inputs/TextField';
import {PopupWheel} from '../../../components/wheel/PopupWheel';
import {useLanguage} from '../../../hooks/words/useLanguage';

const YES_NO = ['yes', 'no'] as const;

interface ValueFieldProps {
  condition: Condition;
  field: Field | undefined;
  error: string | undefined;
  onChange(value: Condition['value']): void;
}

/** What a condition compares with, entered as an answer to its question would be. */
export function ValueField({
  condition,
  field,
  error,
  onChange,
}: ValueFieldProps): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  const language = useLanguage();
  const {kind, value} = condition;
  if (kind === 'always' || kind === 'flagged') return null;
  const labelled = {label: t(`when.value.${kind}`), error};
  const text =
    typeof value === 'number' ? writeNumber(value, language) : (value ?? '');

  if (kind === 'priorityAtLeast') {
    return (
      <ChipGroup<Priority>
        {...labelled}
        values={PRIORITIES}
        labelOf={level => t(`common:priority.${level}`)}
        chosen={conditionLevel(condition)}
        onPress={onChange}
      />
    );
  }
  const type = kind === 'scaleAtMost' ? 'scale' : field?.type;
  switch (type) {
    case undefined:
      return null;
    case 'scale':
      return (
        <Labelled {...labelled}>
          <ScalePicker
            label={labelled.label}
            chosen={Number(value)}
            onPress={onChange}
          />
        </Labelled>
      );
    case 'yesNo':
      return (
        <ChipGroup<(typeof YES_NO)[number]>
          {...labelled}
          values={YES_NO}
          labelOf={answer => t(`common:${answer}`)}
          chosen={YES_NO.find(answer => answer === text.toLowerCase())}
          onPress={onChange}
        />
      );
    case 'singleChoice':
    case 'multiChoice':
      return (
        <SelectField
          {...labelled}
          placeholder={t('when.choose')}
          choices={field?.options.map(label => ({value: label, label})) ?? []}
          chosen={text}
          onPress={onChange}
        />
      );
    case 'date':
    case 'time':
      return (
        <Labelled {...labelled}>
          <PopupWheel
            mode={type}
            label={labelled.label}
            value={text || undefined}
            invalid={Boolean(error)}
            onChange={chosen => onChange(chosen ?? null)}
          />
        </Labelled>
      );
    default:
      return (
        <TextField
          {...labelled}
          hint={type === 'number' ? undefined : t('when.textHint')}
          value={text}
          onChangeText={onChange}
        />
      );
  }
}
