import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownDetail} from '../../../core/shownRecord';
import type {QueuedResponse} from '../../../core/outbox/commands';
import {History} from '../history/History';
import {CommentBox} from './CommentBox';

interface HistoryCardProps {
  record: ShownDetail;
  responses: readonly QueuedResponse[];
  /** The server cannot be asked what has happened since. */
  outOfTouch: boolean;
}

export function HistoryCard({
  record,
  responses,
  outOfTouch,
}: HistoryCardProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {dayAndTime} = useTimeWords();
  return (
    <Card title={t('history.title')}>
      <History record={record} responses={responses} when={dayAndTime} />
      {outOfTouch && (
        <Text variant="detail" tone="soft">
          {t('history.outOfTouch')}
        </Text>
      )}
      <CommentBox record={record} />
    </Card>
  );
}
