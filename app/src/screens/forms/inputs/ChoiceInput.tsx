import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceDialog} from '../../../components/dialogs/ChoiceDialog';
import {SelectBox} from '../../../components/inputs/SelectField';
import {Text} from '../../../components/basics/Text';
import {toggled} from '../../../lib/lists';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';
import {Options} from './Options';

/** A longer list opens in a dialog, with a search box. */
const MOST_IN_VIEW = 8;

export function ChoiceInput({
  question,
  input,
  onChange,
}: InputProps): ReactNode {
  const {t} = useTranslation('forms');
  const [open, setOpen] = useState(false);
  const {label, options, type} = question.field;
  const several = type === 'multiChoice';
  const inFormOrder = (given: unknown[]): string[] =>
    options.filter(option => given.includes(option));
  const chosen = inFormOrder([input].flat());

  function choose(option: string | undefined): void {
    onChange(several ? inFormOrder(toggled(chosen, option)) : option);
  }

  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={onChange} />}>
      {options.length <= MOST_IN_VIEW ? (
        <Options
          field={question.field}
          values={options}
          labelOf={String}
          chosen={chosen}
          onPress={choose}
        />
      ) : (
        <>
          <SelectBox
            label={label}
            summary={chosen.join(', ')}
            placeholder={t(several ? 'choice.several' : 'choice.one')}
            onPress={() => setOpen(true)}
          />
          {chosen.length > 1 && (
            <Text variant="detail" tone="soft">
              {t('choice.chosen', {total: chosen.length})}
            </Text>
          )}
        </>
      )}
      {open && (
        <ChoiceDialog<string | undefined>
          title={label}
          choices={options.map(value => ({value, label: value}))}
          chosen={several ? chosen : chosen[0]}
          onPress={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Question>
  );
}
