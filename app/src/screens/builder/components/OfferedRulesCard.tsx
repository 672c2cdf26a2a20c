import {LIMITS} from '@crewline/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Banner} from '../../../components/feedback/Banner';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {Card} from '../../../components/layout/Card';
import {useMembers} from '../../../hooks/data/useMembers';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {ruleSentence, type RuleForm} from '../../../lib/ruleSentence';
import type {RuleOffer} from '../hooks/useOfferedRules';
import type {OfferedRule} from '../offeredRules';

interface OfferedRulesCardProps {
  form: RuleForm;
  offer: RuleOffer;
  /** The choice has been sent, so it can no longer be changed here. */
  locked: boolean;
}

export function OfferedRulesCard({
  form,
  offer: {offered, chosen, mayAdd, toggle},
  locked,
}: OfferedRulesCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const {t: ruleWords} = useTranslation('rules');
  const language = useLanguage();
  const members = useMembers().data ?? [];
  const sentenceOf = (rule: OfferedRule): string =>
    ruleSentence(rule, {t: ruleWords, language, forms: [form], members});

  if (!mayAdd) {
    return (
      <Card title={t('rules.title')}>
        <Banner icon={BellOff} fill="high" message={t('rules.notYours')} />
        {offered.map(rule => (
          <Text key={rule.place}>{sentenceOf(rule)}</Text>
        ))}
      </Card>
    );
  }
  return (
    <Card title={t('rules.title')}>
      <Text variant="detail" tone="soft">
        {t('rules.hint')}
      </Text>
      {offered.map(rule => (
        <SwitchRow
          key={rule.place}
          title={sentenceOf(rule)}
          value={chosen.includes(rule)}
          disabled={locked}
          onChange={() => toggle(rule)}
        />
      ))}
      {offered.length > LIMITS.rulesWithForm && (
        <Banner
          icon={BellOff}
          fill="high"
          message={t('rules.tooMany', {limit: LIMITS.rulesWithForm})}
        />
      )}
    </Card>
  );
}
