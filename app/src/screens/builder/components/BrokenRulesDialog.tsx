import type {AlertRule, Template} from '@crewline/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Banner} from '../../../components/feedback/Banner';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {Text} from '../../../components/basics/Text';
import {useMembers} from '../../../hooks/data/useMembers';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {ruleSentence} from '../../../lib/ruleSentence';
import {understandsRule} from '../../../lib/understood';
import type {FormSaving} from '../hooks/useFormSaving';

interface BrokenRulesDialogProps {
  form: Template;
  saving: FormSaving;
}

export function BrokenRulesDialog({
  form,
  saving,
}: BrokenRulesDialogProps): ReactNode {
  const {t} = useTranslation('builder');
  const {t: ruleWords} = useTranslation('rules');
  const language = useLanguage();
  const membersQuery = useMembers();
  const count = saving.brokenRules.length;

  /** A unit's admin is not told the names of people elsewhere, so those are counted. */
  function sentenceOf(rule: AlertRule): string {
    if (!understandsRule(rule, [form])) return ruleWords('list.newer');
    const named = (membersQuery.data ?? []).filter(({id}) =>
      rule.recipientMemberIds.includes(id),
    );
    const others = rule.recipientMemberIds.length - named.length;
    const members =
      others > 0
        ? [...named, {id: 'others', name: t('broken.others', {count: others})}]
        : named;
    return ruleSentence(
      {
        ...rule,
        templateId: form.id,
        recipientMemberIds: members.map(({id}) => id),
      },
      {t: ruleWords, language, forms: [form], members},
    );
  }

  return (
    <ConfirmDialog
      destructive
      title={t('broken.title', {count})}
      message={t('broken.message', {count})}
      cancelLabel={t('broken.back')}
      confirmLabel={t('broken.confirm')}
      busy={Boolean(saving.busy) || membersQuery.isPending}
      error={saving.error}
      onConfirm={saving.publish}
      onCancel={saving.keepRules}>
      {membersQuery.isPending ? (
        <NotLoaded queries={[membersQuery]} />
      ) : (
        saving.brokenRules.map(rule => (
          <Banner
            key={rule.id}
            icon={BellOff}
            fill="high"
            message={sentenceOf(rule)}
          />
        ))
      )}
      <Text variant="detail" tone="soft">
        {t('broken.kept')}
      </Text>
    </ConfirmDialog>
  );
}
