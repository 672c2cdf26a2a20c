import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Banner} from '../../../components/feedback/Banner';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {Card} from '../../../components/layout/Card';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {ruleSentence, type RuleForm} from '../../../lib/ruleSentence';
import type {OfferedRule} from '../offeredRules';

interface OfferedRulesCardProps {
  form: RuleForm;
  offered: OfferedRule[];
  chosen: OfferedRule[];
  mayAdd: boolean;
  /** The choice has been sent, so it can no longer be changed here. */
  locked: boolean;
  onToggle(rule: OfferedRule): void;
}

export function OfferedRulesCard({
  form,
  offered,
  chosen,
  mayAdd,
  locked,
  onToggle,
}: OfferedRulesCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const {t: ruleWords} = useTranslation('rules');
  const language = useLanguage();
  const sentenceOf = (rule: OfferedRule): string =>
    ruleSentence(rule, {t: ruleWords, language, forms: [form], members: []});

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
          onChange={() => onToggle(rule)}
        />
      ))}
    </Card>
  );
}
