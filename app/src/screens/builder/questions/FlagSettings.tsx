import {flaggableOptions} from '@crewline/domain';
import FlagOff from 'lucide-react-native/icons/flag-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/basics/Chip';
import {Banner} from '../../../components/feedback/Banner';
import {SelectField} from '../../../components/inputs/SelectField';
import {TextField} from '../../../components/inputs/TextField';
import {toggled} from '../../../lib/lists';
import {useQuestionWords} from './useQuestionWords';
import type {FieldTyping} from './useTypedField';

const MOST_CHIPS = 8;

/** Which answers are a concern, and what to tell whoever gives one. */
export function FlagSettings({
  typed,
  options,
  change,
  box,
  filesItself = false,
}: FieldTyping & {filesItself: boolean | undefined}): ReactNode {
  const {t} = useTranslation('builder');
  const words = useQuestionWords();
  const labels = new Map(
    flaggableOptions(typed.type, options).map(({id, text}) => [
      id,
      words.answer(typed, text),
    ]),
  );
  const chosen = typed.flaggedIds.filter(id => labels.has(id));
  const [wasFlagged] = useState(chosen.length > 0);
  const countsAsClean = filesItself && labels.size > 0;
  const picker = {
    label: t('question.flagged'),
    hint: t('question.flaggedHint'),
    chosen,
    onPress: (id: string) => change({flaggedIds: toggled(chosen, id)}),
  };

  return (
    <>
      {labels.size > MOST_CHIPS ? (
        <SelectField
          {...picker}
          placeholder={t('question.none')}
          choices={[...labels].map(([value, label]) => ({value, label}))}
        />
      ) : (
        labels.size > 0 && (
          <ChipGroup
            {...picker}
            values={[...labels.keys()]}
            labelOf={id => labels.get(id) ?? id}
          />
        )
      )}
      {chosen.length > 0 ? (
        <TextField
          multiline
          compact
          placeholder={t('question.advicePlaceholder')}
          {...box('advice')}
        />
      ) : (
        (wasFlagged || countsAsClean) && (
          <Banner
            icon={FlagOff}
            fill={wasFlagged ? 'high' : 'tint'}
            message={t(
              countsAsClean ? 'filing.anyAnswer' : 'question.unflagged',
            )}
          />
        )
      )}
    </>
  );
}
