import {
  foldForSearch,
  testsAnswers,
  writeNumber,
  type Field,
  type ShowIf,
} from '@crewline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../hooks/words/useLanguage';

interface QuestionWords {
  /** An answer as flags and conditions name it. */
  answer(field: Pick<Field, 'type'>, value: ShowIf['value']): string;
  /** "When “Brakes” is “Fail”". `source` is the question that it names. */
  condition(showIf: ShowIf, source?: Field): string;
}

export function useQuestionWords(): QuestionWords {
  const {t} = useTranslation(['builder', 'common']);
  const language = useLanguage();
  return useMemo(() => {
    const answer: QuestionWords['answer'] = ({type}, value) => {
      if (typeof value === 'number') return writeNumber(value, language);
      if (type !== 'yesNo') return value ?? '';
      return t(
        foldForSearch(value ?? '') === 'yes' ? 'common:yes' : 'common:no',
      );
    };
    return {
      answer,
      condition({kind, fieldKey, value, inSection}, source) {
        if (!testsAnswers(kind)) return t('showIf.always');
        if (fieldKey === null) {
          if (kind !== 'flagged') return t('showIf.anyScale', {value});
          return t(inSection ? 'showIf.anyInSection' : 'showIf.anyFlagged');
        }
        if (!source) return t('showIf.gone');
        const parts = {question: source.label, value: answer(source, value)};
        if (kind === 'flagged' || kind === 'scaleAtMost')
          return t(`showIf.${kind}`, parts);
        return t(
          source.type === 'multiChoice' ? 'showIf.includes' : 'showIf.equals',
          parts,
        );
      },
    };
  }, [t, language]);
}
