import type {Alert} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/basics/Badge';
import {ProgressBadge} from '../../../components/records/ProgressBadge';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {isAction} from '../../../core/outbox/commands';
import {usePending} from '../../../hooks/data/useOutbox';
import {useAlertLine} from '../../../hooks/words/useAlertLine';
import {recordName} from '../../../lib/recordName';

const LINE = 'flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1';

export const AlertCard = memo(function AlertCard({
  alert,
}: {
  alert: Alert;
}): ReactNode {
  const {t} = useTranslation('alerts');
  const navigation = useNavigation();
  const line = useAlertLine(alert);
  const unsent = usePending(alert.submissionId).some(
    item => isAction(item) && !item.attention,
  );
  return (
    <Touchable
      className="gap-1 rounded-2xl bg-card px-4 py-3.5"
      onPress={() =>
        navigation.navigate('Submission', {id: alert.submissionId})
      }>
      <View className={LINE}>
        <View className="max-w-full grow basis-text-[10rem] flex-row items-center gap-2">
          {!alert.read && (
            <View
              role="img"
              aria-label={t('unread')}
              className="size-2.5 rounded-full bg-action"
            />
          )}
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {recordName(alert)}
          </Text>
        </View>
        <PriorityBadge priority={alert.priority} />
      </View>
      <View className={LINE}>
        <Text variant="detail" tone="soft" className="min-w-0 grow basis-[50%]">
          {line}
        </Text>
        <ProgressBadge record={{...alert, unsent}} />
      </View>
    </Touchable>
  );
});
