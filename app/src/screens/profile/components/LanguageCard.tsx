import {LANGUAGES} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Chips} from '../../../components/basics/Chip';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useMemberSetting} from '../../../hooks/data/useMembers';

export function LanguageCard(): ReactNode {
  const {t} = useTranslation(['profile', 'language']);
  const {membership} = useWorkspace();
  const {save, saving, error} = useMemberSetting(membership.memberId);
  return (
    <Card title={t('language.title')}>
      <Text variant="detail" tone="soft">
        {t('language.hint')}
      </Text>
      <Chips
        label={t('language.title')}
        values={LANGUAGES}
        labelOf={lng => t('language:name', {lng})}
        chosen={(saving ?? membership).language}
        onPress={language => save({language})}
      />
      <FieldError message={error} />
    </Card>
  );
}
