import type {AlertRuleContent} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {ruleSentence} from '../../lib/ruleSentence';
import {useMembers} from '../data/useMembers';
import {useTemplates} from '../data/useTemplates';
import {useLanguage} from './useLanguage';

export function useRuleSentence(): (rule: AlertRuleContent) => string {
  const {t} = useTranslation('rules');
  const language = useLanguage();
  const forms = useTemplates().data ?? [];
  const members = useMembers().data ?? [];
  return rule => ruleSentence(rule, {t, language, forms, members});
}
