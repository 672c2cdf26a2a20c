import {useMutation} from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Fact} from '../../../components/layout/Fact';
import {Icon} from '../../../components/basics/Icon';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useRefusalWords} from '../../../hooks/words/useRefusalWords';
import type {ShownRecord} from '../../../core/shownRecord';
import {
  isAction,
  summaryOf,
  type QueuedResponse,
} from '../../../core/outbox/commands';
import {useRights} from '../actions/useRights';

/** An action or comment of mine that came too late: who got there first, and what I had written. */
export function RefusedResponse({
  record,
  item,
}: {
  record: ShownRecord;
  item: QueuedResponse;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const {outbox} = useWorkspace();
  const {mayComment} = useRights();
  const refusalWords = useRefusalWords();
  const errorWords = useErrorWords();
  const settle = useMutation({
    async mutationFn(comment: string | null) {
      if (comment) await outbox.comment(record, comment);
      await outbox.discard(item.id);
    },
  });
  if (!item.attention) return null;
  const text = summaryOf(item).words;

  return (
    <View role="alert" className="gap-3 rounded-2xl bg-high p-4">
      <View className="flex-row gap-3">
        <Icon as={TriangleAlert} tone="on-high" />
        <View className="flex-1">
          <Text variant="label" tone="on-high">
            {refusalWords(item.attention)}
          </Text>
          <Text variant="detail" tone="on-high">
            {isAction(item)
              ? t('refused.action', {
                  action: t(`action.${summaryOf(item).name}`),
                })
              : t('refused.comment')}
          </Text>
        </View>
      </View>
      {text !== null && (
        <Fact label={t('refused.yourWords')} className="rounded-xl bg-card p-3">
          <Text selectable>{text}</Text>
        </Fact>
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          fill="none"
          tone="on-high"
          shape="small"
          label={text === null ? t('refused.understood') : t('refused.discard')}
          disabled={settle.isPending}
          onPress={() => settle.mutate(null)}
        />
        {text !== null && mayComment(record) && (
          <Button
            shape="small"
            label={t('refused.asComment')}
            disabled={settle.isPending}
            onPress={() => settle.mutate(text)}
          />
        )}
      </View>
      <FieldError
        message={settle.error ? errorWords.error(settle.error) : undefined}
      />
    </View>
  );
}
