import type {AlertRuleContent} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {ruleSentence} from '../../lib/ruleSentence';
import {useMembers} from '../data/useMembers';
import {useTemplates} from '../data/useTemplates';

export function useRuleSentence(): (rule: AlertRuleContent) => string {
  const {t} = useTranslation('rules');
  const {language} = useWorkspace().membership;
  const forms = useTemplates().data ?? [];
  const members = useMembers().data ?? [];
  return rule => ruleSentence(rule, {t, language, forms, members});
}
