import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useRefusalWords} from '../../../hooks/words/useRefusalWords';
import {
  isReport,
  isTaskItem,
  type OutboxItem,
} from '../../../core/outbox/commands';
import type {Attention} from '../../../core/outbox/storage/format';
import {idsIn} from '../../../core/outbox/storage/imageIds';
import {TAKEN_BACK} from '../../../core/outbox/commands/command';

export interface StuckItem {
  item: OutboxItem;
  attention: Attention;
}

/** Causes that the error's code alone would word falsely. */
function causeOf({item, attention: {code, fields, details}}: StuckItem) {
  if (code === TAKEN_BACK) return 'takenBack';
  if (details.deactivated) return 'deactivated';
  if (code === 'not_found' && isTaskItem(item)) return 'taskGone';
  if (code === 'history_full' && isTaskItem(item)) return 'taskFull';
  if (code !== 'invalid_values') return undefined;
  if (fields.ownerId) return 'ownerGone';
  if (fields.templateVersion)
    return fields.templateVersion === 'not_found'
      ? 'formGone'
      : 'otherQuestions';
  return fields.unitId ? 'unitGone' : undefined;
}

/** Why an item was not sent, and the questions at fault. */
export function Reason({item, attention}: StuckItem): ReactNode {
  const {t} = useTranslation('outbox');
  const refusalWords = useRefusalWords();
  const {problem} = useErrorWords();
  const {code, fields, fileIds} = attention;
  const cause = causeOf({item, attention});
  const refusal = cause ? t(`reason.${cause}`) : refusalWords(attention);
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
          : refusal}
      </Text>
      {faults.map(({key, text}) => (
        <Text key={key} variant="detail" tone="on-high">
          {text}
        </Text>
      ))}
    </View>
  );
}
