import type {SubmissionDetail} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {messagesOf, resultOf} from '../history/messages';

const COLUMNS = [
  ['person', 'w-[20%]'],
  ['reason', 'w-[15%]'],
  ['result', 'w-[37%]'],
  ['attempts', 'w-[9%]'],
  ['sentAt', 'w-[19%]'],
] as const;
type Column = (typeof COLUMNS)[number][0];

function Row({
  isHead = false,
  cell,
}: {
  isHead?: boolean;
  cell(column: Column): string;
}): ReactNode {
  return (
    <View
      className={`flex-row border-b border-line py-1.5 web:break-inside-avoid ${isHead ? 'web:break-after-avoid' : ''}`}>
      {COLUMNS.map(([column, width]) => (
        <Text
          key={column}
          variant={isHead ? 'captionLabel' : 'caption'}
          className={`pr-2 ${width}`}>
          {cell(column)}
        </Text>
      ))}
    </View>
  );
}

/** What was tried. The history above it says why anyone was not told. */
export function PrintedDeliveries({
  record,
  when,
}: {
  record: SubmissionDetail;
  when(instant: string): string;
}): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const deliveries = [...messagesOf(record), ...record.news]
    .filter(({state}) => state !== 'skipped')
    .sort((a, b) => a.occasion - b.occasion);
  if (deliveries.length === 0)
    return <Text tone="soft">{t('filing.noDeliveries')}</Text>;
  return (
    <View>
      <Row isHead cell={column => t(`filing.column.${column}`)} />
      {deliveries.map(delivery => {
        const cells = {
          person: delivery.memberName,
          reason: t(`filing.occasion.${delivery.kind}`),
          result: resultOf([delivery], t),
          attempts: String(delivery.attempts),
          sentAt: delivery.sentAt ? when(delivery.sentAt) : '–',
        };
        return <Row key={delivery.id} cell={column => cells[column]} />;
      })}
    </View>
  );
}
