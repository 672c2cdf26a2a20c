import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {Fact} from '../../../components/layout/Fact';
import {summaryOf, type TaskItem} from '../../../core/outbox/commands';
import {Repairs} from '../../outbox/components/Repairs';

/** Those of my changes to tasks that need attention: why, and what I had written. */
export function RefusedChanges({
  items,
}: {
  items: readonly TaskItem[];
}): ReactNode {
  const {t} = useTranslation(['tasks', 'submissions']);
  return items.map(item => {
    const {name, task, words} = summaryOf(item);
    return (
      item.attention && (
        <Card key={item.id} role="alert">
          <Text selectable variant="label">
            {t(`refused.${name}`, {text: task?.text})}
          </Text>
          {words !== null && (
            <Fact label={t('submissions:refused.yourWords')}>
              <Text selectable>{words}</Text>
            </Fact>
          )}
          <Repairs isBesideSubject item={item} attention={item.attention} />
        </Card>
      )
    );
  });
}
