import {cleanText, countCodePoints} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import type {TextBoxProps} from '../../../components/inputs/TextField';
import {AnswerBox} from './AnswerBox';

const COUNT_FROM = 0.8;

/** Counts near its limit, as the server does. It takes more than the limit, so that nothing pasted is cut unseen. */
export function LimitedText({
  limit,
  ...box
}: TextBoxProps & {value: string; limit: number}): ReactNode {
  const {t} = useTranslation('forms');
  const used = countCodePoints(cleanText(box.value));
  return (
    <>
      <AnswerBox {...box} />
      {used >= limit * COUNT_FROM && (
        <Text
          variant="detail"
          tone={used > limit ? 'error' : 'soft'}
          className="text-right">
          {t('count', {used, limit})}
        </Text>
      )}
    </>
  );
}
