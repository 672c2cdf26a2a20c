import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {useFigureWords} from '../useFigureWords';

const FIRST_ROWS = 6;
const MORE_ROWS = 30;

interface BreakdownProps {
  title: string;
  rows: {id: string; name: string; count: number}[];
}

/** Bars under whole names, which a chart's axis would cut short. */
export function Breakdown({title, rows}: BreakdownProps): ReactNode {
  const {t} = useTranslation('trends');
  const words = useFigureWords();
  const [shown, setShown] = useState(FIRST_ROWS);
  const most = Math.max(1, ...rows.map(({count}) => count));
  return (
    <Card title={title} className="shrink grow basis-text-[17rem]">
      <View role="list" aria-label={title} className="gap-3">
        {rows.slice(0, shown).map(({id, name, count}) => (
          <View key={id} role="listitem" accessible className="gap-1">
            <View className="flex-row items-end gap-3">
              <Text className="flex-1">{name}</Text>
              <Text variant="label">{words.count(count)}</Text>
            </View>
            <View className="h-2 overflow-hidden rounded-full bg-page">
              <View
                className="h-2 rounded-full bg-action"
                style={{width: `${(100 * count) / most}%`}}
              />
            </View>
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
