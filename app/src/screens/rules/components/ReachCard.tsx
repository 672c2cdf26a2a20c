import {
  conditionLevel,
  isSerious,
  type AlertRuleContent,
  type RuleReach,
} from '@crewline/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sameJson} from '../../../api/json';
import {Avatar} from '../../../components/people/Avatar';
import {PriorityBadge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {Banner} from '../../../components/feedback/Banner';
import {SelectField} from '../../../components/inputs/SelectField';
import {Text} from '../../../components/basics/Text';
import {dotted} from '../../../lib/lists';
import {listed} from '../../../lib/ruleSentence';
import {unitChoices} from '../../../lib/units';
import {formOf, previewFrom, unitsOf, type RuleScene} from '../ruleScene';

const PEOPLE_SHOWN = 20;
const UNITS_NAMED = 5;

function Recipient({
  reach: {member, channels, skipped, canOpen, asNearest},
  whyNearest,
}: {
  reach: RuleReach;
  whyNearest: 'always' | 'noLeader' | 'confidential';
}): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  const warnings = [
    ...skipped.map(({channel, reason}) =>
      t(`reach.skipped.${reason}`, {channel: t(`sentence.channel.${channel}`)}),
    ),
    ...(canOpen ? [] : [t('reach.cannotOpen')]),
  ];
  return (
    <View role="group" aria-label={member.name} className="flex-row gap-3">
      <Avatar name={member.name} />
      <View className="flex-1 justify-center">
        <Text>{member.name}</Text>
        <Text variant="detail" tone="soft">
          {dotted(...channels.map(channel => t(`common:channel.${channel}`))) ||
            t('reach.nothing')}
        </Text>
        {asNearest && (
          <Text variant="detail" tone="soft">
            {t(`reach.${whyNearest}`)}
          </Text>
        )}
        {warnings.map(warning => (
          <Text key={warning} variant="detail" tone="on-high">
            {warning}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface ReachProps {
  scene: RuleScene;
  rule: AlertRuleContent;
}

/** Every unit is tried, which a large tree cannot afford on each keystroke of an answer. */
function reachesTheSame(before: ReachProps, after: ReachProps): boolean {
  const deciding = ({rule}: ReachProps): unknown => ({
    ...rule,
    condition: conditionLevel(rule.condition),
  });
  return (
    before.scene === after.scene && sameJson(deciding(before), deciding(after))
  );
}

/** Worked out by the same code that sends. */
export const ReachCard = memo(function ReachCard({
  scene,
  rule,
}: ReachProps): ReactNode {
  const {t} = useTranslation('rules');
  const [chosenId, setChosenId] = useState<string>();
  const {units, unreached} = useMemo(() => {
    const all = unitsOf(scene, rule);
    return {
      units: all,
      unreached: all.filter(
        ({id}) => previewFrom(scene, rule, id).reachesNobody,
      ),
    };
  }, [scene, rule]);
  // Reports mostly come from the bottom of the tree.
  const unit =
    units.find(({id}) => id === chosenId) ??
    units.find(({id}) =>
      scene.chart.childrenOf(id).every(({archived}) => archived),
    );

  if (!unit)
    return (
      <Banner icon={TriangleAlert} fill="high" message={t('reach.noUnits')} />
    );
  const {priority, recipients, reachesNobody} = previewFrom(
    scene,
    rule,
    unit.id,
  );
  const usually = isSerious(priority) ? 'always' : 'noLeader';
  const names = unreached.slice(0, UNITS_NAMED).map(({name}) => name);
  if (unreached.length > UNITS_NAMED)
    names.push(t('reach.moreUnits', {total: unreached.length - UNITS_NAMED}));

  return (
    <Card
      title={t('reach.title')}
      aside={<PriorityBadge priority={priority} />}>
      <SelectField<string>
        label={t('reach.unit')}
        choices={unitChoices(scene.chart, units)}
        chosen={unit.id}
        onPress={setChosenId}
      />
      {reachesNobody && (
        <Banner
          icon={TriangleAlert}
          fill="high"
          message={t('reach.nobody', {units: unit.name})}
        />
      )}
      {recipients.slice(0, PEOPLE_SHOWN).map(reach => (
        <Recipient
          key={reach.member.id}
          reach={reach}
          whyNearest={
            formOf(scene, rule)?.sendToUnitId ? 'confidential' : usually
          }
        />
      ))}
      {recipients.length > PEOPLE_SHOWN && (
        <Text tone="soft">
          {t('reach.morePeople', {total: recipients.length - PEOPLE_SHOWN})}
        </Text>
      )}
      {!reachesNobody && names.length > 0 && (
        <Text variant="detail" tone="soft">
          {t('reach.nobody', {units: listed(names, t)})}
        </Text>
      )}
    </Card>
  );
}, reachesTheSame);
