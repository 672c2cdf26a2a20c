import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import type {ShownTask} from '../../../core/shownRecord';
import {useFileUri, useMediaUri} from '../../../hooks/data/useMedia';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {PictureRow} from '../../submissions/answers/PictureRow';
import {HistoryLine} from '../../submissions/history/History';
import {useTaskLine} from '../useTaskLine';

interface TaskHistoryProps {
  task: ShownTask;
  /** The server cannot be asked what has happened since. */
  outOfTouch: boolean;
}

export function TaskHistory({task, outOfTouch}: TaskHistoryProps): ReactNode {
  const {t} = useTranslation('submissions');
  const lineOf = useTaskLine(useTimeWords().dayAndTime);
  if (task.events.length === 0) return null;
  return (
    <Card title={t('history.title')}>
      <View role="list" aria-label={t('history.title')} className="gap-3">
        {task.events.map(event => (
          <HistoryLine key={event.id} {...lineOf(event)}>
            {event.photoKeys.length > 0 && (
              <PictureRow
                key={String(event.unsent)}
                kind="photo"
                label={task.text}
                ids={event.photoKeys}
                useImage={event.unsent ? useFileUri : useMediaUri}
                smallCopies={event.unsent ? undefined : task.smallCopies}
              />
            )}
          </HistoryLine>
        ))}
      </View>
      {outOfTouch && (
        <Text variant="detail" tone="soft">
          {t('history.outOfTouch')}
        </Text>
      )}
    </Card>
  );
}
