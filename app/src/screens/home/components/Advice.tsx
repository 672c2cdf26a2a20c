import {flaggedFields} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, IconDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useHeldRows} from '../../../components/layout/TapGuard';
import type {ShownRecord} from '../../../core/shownRecord';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {
  useShownRecord,
  useShownRecords,
} from '../../../hooks/data/useShownRecords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {recordName} from '../../../lib/recordName';
import {useHeadline} from '../useHeadline';

const SHOWN_FOR_MS = 3600_000;
/** The record has the rest. */
const MOST_LINES = 3;

function AdviceCard({row}: {row: ShownRecord}): ReactNode {
  const {id} = row;
  const {t} = useTranslation('forms');
  const navigation = useNavigation();
  const {record} = useShownRecord(id);
  const headline = useHeadline(row);
  if (!record) return null;
  const flagged = flaggedFields(record.fields, record.answers);
  const lines = [...new Set(flagged.flatMap(({advice}) => advice || []))];
  if (lines.length === 0) return null;
  const more = lines.length - MOST_LINES;

  return (
    <Touchable
      className="flex-row items-center gap-2.5 rounded-2xl bg-card p-4"
      onPress={() => navigation.navigate('Submission', {id})}>
      <IconDisc as={OctagonAlert} fill="critical" />
      <View className="flex-1">
        {lines.slice(0, MOST_LINES).map(line => (
          <Text key={line} variant="label" tone="error">
            {line}
          </Text>
        ))}
        <Text variant="detail" tone="soft">
          {dotted(
            more > 0 && t('moreAdvice', {more}),
            recordName(record),
            headline,
          )}
        </Text>
      </View>
      <Icon as={ChevronRight} />
    </Touchable>
  );
}

/** What my flagged answers of the past hour told me to do, since Submit takes their form off the screen. */
export function Advice(): ReactNode {
  const {nowMs} = useTimeWords();
  const {rows} = useShownRecords({authorId: useSelf().id});
  const flagged = rows.filter(
    ({flags, status, filledAt}) =>
      flags?.first &&
      status !== 'closed' &&
      status !== 'withdrawn' &&
      nowMs - Date.parse(filledAt) < SHOWN_FOR_MS,
  );
  return useHeldRows(flagged).rows.map(row => (
    <AdviceCard key={row.id} row={row} />
  ));
}
