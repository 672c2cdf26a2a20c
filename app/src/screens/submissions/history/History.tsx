import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownDetail} from '../../../core/shownRecord';
import type {QueuedResponse} from '../../../core/outbox/commands';
import {useTaskLine} from '../../tasks/useTaskLine';
import {historyOf, type HistoryEntry} from './entries';
import {lineOf} from './lines';
import type {Line, Wording} from './wording';

const MINUTE_MS = 60_000;

export function HistoryLine({
  icon,
  tone,
  title,
  quote,
  detail,
  children,
}: Line & {children?: ReactNode}): ReactNode {
  return (
    <View role="listitem" className="flex-row gap-2.5 web:break-inside-avoid">
      <Icon as={icon} tone={tone} size={20} />
      <View className="flex-1">
        <Text>{title}</Text>
        <Text variant="detail" tone="soft">
          {detail}
        </Text>
        {Boolean(quote) && (
          <View className="mt-1 max-w-full self-start rounded-xl bg-tint px-3 py-2">
            <Text selectable>{quote}</Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

interface HistoryProps extends Pick<Wording, 'when'> {
  record: ShownDetail;
  responses?: readonly QueuedResponse[];
  /** In place of the whole history. */
  part?: {label: string; entries: HistoryEntry[]};
}

export function History({
  record,
  responses = [],
  part,
  when,
}: HistoryProps): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const chart = useOrgChart();
  const taskLine = useTaskLine(when);
  const {span, nowMs} = useTimeWords();
  // To the nearest minute, so that a step just set for 5 minutes does not read as 4.
  const until = (instant: string): string =>
    span(Math.round((Date.parse(instant) - nowMs) / MINUTE_MS) * MINUTE_MS);

  return (
    <View
      role="list"
      aria-label={part?.label ?? t('history.title')}
      className="gap-3">
      {(part?.entries ?? historyOf(record, responses)).map(entry => (
        <HistoryLine
          key={entry.id}
          {...lineOf(entry, {t, record, chart, when, until, taskLine})}
        />
      ))}
    </View>
  );
}
