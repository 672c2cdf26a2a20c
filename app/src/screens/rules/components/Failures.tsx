import {
  failureCauseSchema,
  isFailure,
  isKnown,
  type FailureGroup,
} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, formatCount} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {FieldError} from '../../../components/inputs/Labelled';
import {ListRow} from '../../../components/layout/ListRow';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {showToast} from '../../../components/feedback/Toasts';
import {TapGuard} from '../../../components/layout/TapGuard';
import {useSettleFailures} from '../../../hooks/data/useDeliveries';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {recordName} from '../../../lib/recordName';
import {faultDetail} from '../faultDetail';

function useSettle(): ReturnType<typeof useSettleFailures> {
  const {t} = useTranslation('deliveries');
  return useSettleFailures((how, count) =>
    showToast(count > 0 ? t(`settled.${how}`, {count}) : t('settled.nothing')),
  );
}

function RecordLinks({records}: Pick<FailureGroup, 'records'>): ReactNode {
  const navigation = useNavigation();
  const {dayAndTime} = useTimeWords();
  return (
    <View>
      {records.map(({id, unitName, submittedAt, ...record}) => (
        <Touchable
          key={id}
          role="link"
          className="min-h-12 justify-center"
          onPress={() => navigation.navigate('Submission', {id})}>
          <Text variant="detailLabel" tone="action">
            {dotted(recordName(record), unitName, dayAndTime(submittedAt))}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function FailureRow({group}: {group: FailureGroup}): ReactNode {
  const {t} = useTranslation(['deliveries', 'submissions', 'common']);
  const {dayAndTime} = useTimeWords();
  const words = useErrorWords();
  const settle = useSettle();
  const {channel, cause, count, latestAt, memberName} = group;
  const detail = faultDetail(group);
  const causeKnown = isKnown(failureCauseSchema.options, cause);
  const title = dotted(
    t(`common:channel.${channel}`),
    t(`submissions:cause.${cause}`),
  );

  return (
    <View
      role="group"
      aria-label={dotted(memberName, title)}
      className="gap-2 border-t border-line pt-2">
      <ListRow
        title={title}
        detail={dayAndTime(latestAt)}
        badge={
          <Badge
            fill="high"
            label={t('failed', {count, total: formatCount(count)})}
          />
        }
      />
      {group.records.length > 0 ? (
        <RecordLinks records={group.records} />
      ) : (
        <Text variant="detail" tone="soft">
          {t('unnamed')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="max-w-full grow basis-text-[20rem]">
          <Text variant="detail">
            {isFailure(cause) && t(`remedy.${cause}`)}
          </Text>
          {detail !== null && (
            <Text selectable variant="detail" tone="soft">
              {detail}
            </Text>
          )}
        </View>
        {causeKnown &&
          (['dismiss', 'resend'] as const).map(how => (
            <Button
              key={how}
              fill={how === 'resend' ? 'tint' : 'none'}
              shape="small"
              label={t(`${how}`)}
              disabled={settle.isPending}
              onPress={() => settle.mutate({how, group})}
            />
          ))}
      </View>
      {settle.error && <FieldError message={words.error(settle.error)} />}
    </View>
  );
}

const keyOf = ({memberName, memberId, channel, cause}: FailureGroup): string =>
  [memberName, memberId, channel, cause].join();

/** A card for each member. By name, so that a further failure moves nothing. */
export function Failures({groups}: {groups: FailureGroup[]}): ReactNode {
  const {t} = useTranslation('deliveries');
  const words = useErrorWords();
  const settle = useSettle();
  const sorted = groups.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));
  const members = new Map(
    sorted.map(({memberId, memberName}) => [memberId, memberName]),
  );

  return (
    // The second half of a double click must not dismiss the group that moves up.
    <TapGuard className="gap-2.5" rowCount={groups.length}>
      <Card title={t('failures')}>
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="max-w-full grow basis-text-[20rem]">
            <Text variant="detail" tone="soft">
              {t('resendHint')}
            </Text>
          </View>
          <Button
            shape="small"
            label={t('resendAll')}
            busy={settle.isPending}
            onPress={() => settle.mutate({how: 'resend'})}
          />
        </View>
        {settle.error && <FieldError message={words.error(settle.error)} />}
      </Card>
      {[...members].map(([id, name]) => (
        <Card key={id} title={name}>
          {sorted
            .filter(({memberId}) => memberId === id)
            .map(group => (
              <FailureRow key={keyOf(group)} group={group} />
            ))}
        </Card>
      ))}
    </TapGuard>
  );
}
