import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {useFileUri, useMediaUri} from '../../../hooks/data/useMedia';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownDetail} from '../../../core/shownRecord';
import type {Medium} from '../answers/answerViews';
import {FlagsFirst} from '../answers/FlagsFirst';
import {PictureRow} from '../answers/PictureRow';

export function AnswersCard({record}: {record: ShownDetail}): ReactNode {
  const {t} = useTranslation('submissions');
  const {dayAndTime} = useTimeWords();
  const onDevice = record.status === 'queued';
  const medium: Medium = {
    isPaper: false,
    when: dayAndTime,
    show: pictures => (
      <PictureRow
        key={String(onDevice)}
        useImage={onDevice ? useFileUri : useMediaUri}
        smallCopies={record.events.length > 0 ? record.smallCopies : undefined}
        {...pictures}
      />
    ),
  };

  // Known only from its row in a list, and filled on a version that this device does not hold.
  if (record.fields.length === 0) {
    return (
      <Card>
        {record.excerpt !== null && <Text>{record.excerpt}</Text>}
        <Text variant="detail" tone="soft">
          {t('answers.notLoaded')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <FlagsFirst
        fields={record.fields}
        answers={record.answers}
        medium={medium}
      />
    </Card>
  );
}
