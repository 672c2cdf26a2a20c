import {
  findingsOf,
  shownStatus,
  type Organisation,
  type SubmissionDetail,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Fact} from '../../../components/layout/Fact';
import {Heading, Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {dotted} from '../../../lib/lists';
import {unitTrail} from '../../../lib/units';
import {zonedTime} from '../../../lib/zonedTime';
import {recordName} from '../../../lib/recordName';
import {PrintedTasks} from '../../tasks/PrintedTasks';
import {AnswerGrid, Answers, type AnswersProps} from '../answers/Answers';
import type {Medium} from '../answers/answerViews';
import {History} from '../history/History';
import {PrintedDeliveries} from './PrintedDeliveries';

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-3">
      <Heading className="border-b border-line pb-1 web:break-after-avoid">
        {title}
      </Heading>
      {children}
    </View>
  );
}

/** Pictures are printed once, among the answers. */
function PrintedFlags({fields, answers, medium}: AnswersProps): ReactNode {
  const {t} = useTranslation('checks');
  const findings = findingsOf(fields, answers);
  if (!findings) return null;
  const {flagged, checks, withFollowUps} = findings;
  return (
    <Section title={t('flaggedOf', {count: flagged, total: checks})}>
      <AnswerGrid
        fields={withFollowUps.filter(
          ({type}) => type !== 'photo' && type !== 'signature',
        )}
        answers={answers}
        medium={medium}
      />
    </Section>
  );
}

export interface Printable {
  record: SubmissionDetail;
  organisation: Organisation;
  /** When the server last gave the record. */
  knownAtMs: number;
  /** A change since then would not have been heard of. */
  mayBeOld: boolean;
}

/** Paper is read years later and elsewhere, so every time is absolute and in the organisation's zone. */
export function PrintedRecord({
  record,
  organisation: {name, timeZone},
  knownAtMs,
  mayBeOld,
  show,
}: Printable & Pick<Medium, 'show'>): ReactNode {
  const {t, i18n} = useTranslation(['submissions', 'common', 'tasks']);
  const {membership, now} = useWorkspace();
  const chart = useOrgChart();
  const when = (instant: string | number): string =>
    zonedTime(instant, timeZone)
      .locale(i18n.language)
      .format('D MMM YYYY, HH:mm');
  const facts = [
    ['author', record.authorName],
    [
      'unit',
      (chart && unitTrail(chart, record.originUnitId)) || record.originUnitName,
    ],
    ['heldBy', record.unitName],
    ['received', when(record.submittedAt)],
    ['status', t(`common:status.${shownStatus(record)}`)],
    ['priority', t(`common:priority.${record.priority}`)],
  ] as const;
  const {fields, answers, tasks = []} = record;
  const filled = {fields, answers, medium: {isPaper: true, when, show}};

  return (
    <View className="gap-6">
      <View className="gap-1">
        <Text tone="soft">
          {dotted(name, record.confidential && t('confidential'))}
        </Text>
        <Heading level={1} variant="title">
          {recordName(record)}
        </Heading>
        <Text variant="caption" tone="soft">
          {dotted(
            t('filing.record', {id: record.id}),
            t('filing.version', {version: record.templateVersion}),
          )}
        </Text>
        <Text variant="caption" tone="soft">
          {dotted(
            t('filing.printed', {name: membership.name, time: when(now())}),
            t('filing.knownAt', {time: when(knownAtMs)}),
            t('filing.zone', {zone: timeZone}),
          )}
        </Text>
      </View>
      {mayBeOld && (
        <Text variant="label">
          {t('filing.mayBeOld', {time: when(knownAtMs)})}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-y-3 rounded-xl border border-line p-4">
        {facts.map(([fact, value]) => (
          <Fact key={fact} label={t(`facts.${fact}`)} className="w-1/3 pr-2">
            <Text>{value}</Text>
          </Fact>
        ))}
      </View>
      <PrintedFlags {...filled} />
      <Section title={t('filing.answers')}>
        <Answers {...filled} />
      </Section>
      {tasks.length > 0 && (
        <Section title={t('tasks:title')}>
          <PrintedTasks tasks={tasks} show={show} />
        </Section>
      )}
      <Section title={t('history.title')}>
        <History record={{...record, tasks, nextAlert: null}} when={when} />
      </Section>
      <Section title={t('filing.deliveries')}>
        <PrintedDeliveries record={record} when={when} />
      </Section>
    </View>
  );
}
