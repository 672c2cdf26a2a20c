import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useRefusalWords} from '../../../hooks/words/useRefusalWords';
import {isReport, type OutboxItem} from '../../../core/outbox/commands';
import type {Attention} from '../../../core/outbox/storage/format';
import {idsIn} from '../../../core/outbox/storage/imageIds';

export interface StuckItem {
  item: OutboxItem;
  attention: Attention;
}

/** Why an item was not sent, and the questions at fault. */
export function Reason({item, attention}: StuckItem): ReactNode {
  const {t} = useTranslation('outbox');
  const refusalWords = useRefusalWords();
  const {problem} = useErrorWords();
  const {code, fields, fileIds} = attention;
  const faults = isReport(item)
    ? item.form.fields.flatMap(({key, label}) => {
        const count = idsIn(item.answers[key]).filter(id =>
          fileIds.includes(id),
        ).length;
        const fault =
          count > 0 ? t('reason.pictures', {count}) : problem(fields[key]);
        return fault ? [{key, text: t('reason.question', {label, fault})}] : [];
      })
    : [];

  return (
    <View className="gap-1 rounded-xl bg-high p-3">
      <Text variant="detailLabel" tone="on-high">
        {code === 'image_lost'
          ? t('reason.lost', {count: fileIds.length})
          : refusalWords(item, attention)}
      </Text>
      {faults.map(({key, text}) => (
        <Text key={key} variant="detail" tone="on-high">
          {text}
        </Text>
      ))}
    </View>
  );
}
