import {
  escalationChoice,
  hopRecipients,
  isKnown,
  mayRespond,
  PRIORITIES,
  raiseOneLevel,
  type OrgChart,
  type Unit,
} from '@crewline/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/basics/Badge';
import {ChipGroup} from '../../../components/basics/Chip';
import {Fact} from '../../../components/layout/Fact';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import type {ShownRecord} from '../../../core/shownRecord';
import {NoteDialog} from './NoteDialog';

interface HopPreviewProps {
  chart: OrgChart;
  record: ShownRecord;
  to: Unit;
  /** Says where it goes. */
  children: ReactNode;
}

/** Who is told of an escalation, and at what priority. */
function HopPreview({chart, record, to, children}: HopPreviewProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {unit, people} = hopRecipients(chart, to.id, useSelf().id);
  const raised = raiseOneLevel(record.priority);
  const names = people.map(({name}) => name).join(', ');

  return (
    <View className="gap-3 rounded-2xl border border-line p-3.5">
      {children}
      <Fact label={t('hop.told')}>
        {people.length === 0 ? (
          <Text tone="error">{t('hop.nobody')}</Text>
        ) : (
          <Text variant="label">
            {unit === to
              ? names
              : `${names} (${unit?.name ?? t('hop.admins')})`}
          </Text>
        )}
      </Fact>
      {isKnown(PRIORITIES, record.priority) && (
        <Fact
          label={t(
            raised === record.priority ? 'hop.samePriority' : 'hop.newPriority',
          )}>
          <View className="flex-row flex-wrap items-center gap-2 pt-0.5">
            {raised !== record.priority && (
              <>
                <PriorityBadge priority={record.priority} />
                <Icon as={ArrowRight} tone="soft" size={18} />
              </>
            )}
            <PriorityBadge priority={raised} />
          </View>
        </Fact>
      )}
    </View>
  );
}

export function EscalateDialog({
  record,
  onClose,
}: {
  record: ShownRecord;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const chart = useOrgChart();
  const self = useSelf();
  const [chosenId, setChosenId] = useState<string>();
  if (!chart) return null;
  const {units, offered} = escalationChoice(chart, self, record.unitId);
  if (!offered) return null;
  const to = units.find(({id}) => id === chosenId) ?? offered;
  const hasChoice = units.length > 1;
  const caveat = mayRespond(chart, self, to.id)
    ? t(to === offered ? 'hop.noneAbove' : 'hop.notAbove', {unit: to.name})
    : undefined;

  return (
    <NoteDialog
      action="escalate"
      subject={record.id}
      records={[record]}
      toUnitId={hasChoice ? to.id : undefined}
      onDone={onClose}
      onCancel={onClose}>
      <HopPreview chart={chart} record={record} to={to}>
        {hasChoice ? (
          <ChipGroup<string>
            label={t('hop.goesTo')}
            hint={caveat}
            values={units.map(({id}) => id)}
            labelOf={id => chart.unit(id)?.name ?? ''}
            chosen={to.id}
            onPress={setChosenId}
          />
        ) : (
          <Fact label={t('hop.goesTo')}>
            <Text variant="label">{to.name}</Text>
            {caveat !== undefined && (
              <Text variant="detail" tone="soft">
                {caveat}
              </Text>
            )}
          </Fact>
        )}
      </HopPreview>
    </NoteDialog>
  );
}
