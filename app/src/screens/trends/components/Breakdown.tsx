import type {SubmissionFilters} from '@crewline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {Icon} from '../../../components/basics/Icon';
import {Touchable} from '../../../components/basics/Touchable';
import {useOpenList} from '../../submissions/useOpenList';
import {useFigureWords} from '../useFigureWords';

const FIRST_ROWS = 6;
const MORE_ROWS = 30;

interface BreakdownProps<Id> {
  title: string;
  rows: {id: Id; name: string; count: number}[];
  opens(id: Id): SubmissionFilters;
}

/** Bars under whole names, which a chart's axis would cut short. */
export function Breakdown<Id extends string>({
  title,
  rows,
  opens,
}: BreakdownProps<Id>): ReactNode {
  const {t} = useTranslation('trends');
  const words = useFigureWords();
  const openList = useOpenList();
  const [shown, setShown] = useState(FIRST_ROWS);
  const most = Math.max(1, ...rows.map(({count}) => count));
  return (
    <Card title={title} className="shrink grow basis-text-[17rem]">
      <View role="list" aria-label={title}>
        {rows.slice(0, shown).map(({id, name, count}) => (
          <View key={id} role="listitem">
            <Touchable
              className="min-h-12 justify-center gap-1 py-1.5"
              onPress={() => openList(opens(id))}>
              <View className="flex-row items-center gap-1.5">
                <Text className="flex-1">{name}</Text>
                <Text variant="label">{words.count(count)}</Text>
                <Icon as={ChevronRight} size={18} />
              </View>
              <View className="h-2 overflow-hidden rounded-full bg-page">
                <View
                  className="h-2 rounded-full bg-action"
                  style={{width: `${(100 * count) / most}%`}}
                />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
      {rows.length > shown && (
        <Button
          fill="none"
          shape="small"
          label={t('by.more', {amount: words.count(rows.length - shown)})}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
