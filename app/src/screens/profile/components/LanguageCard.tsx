import {LANGUAGES} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {Chip} from '../../../components/basics/Chip';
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
      <View
        role="radiogroup"
        aria-label={t('language.title')}
        className="flex-row flex-wrap gap-2">
        {LANGUAGES.map(language => (
          <Chip
            key={language}
            role="radio"
            label={t('language:name', {lng: language})}
            selected={language === (saving ?? membership).language}
            onPress={() => save({language})}
          />
        ))}
      </View>
      <FieldError message={error} />
    </Card>
  );
}
