import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NotLoaded} from '../../../components/NotLoaded';
import {Text} from '../../../components/Text';
import {useOrganisation} from '../../../hooks/organisation';
import {SETTINGS, SettingsDialog} from './SettingsDialog';

export function SettingsCard(): ReactNode {
  const {t} = useTranslation('admin');
  const query = useOrganisation();
  const [editing, setEditing] = useState(false);
  const organisation = query.data;
  if (!organisation) return <NotLoaded queries={[query]} />;
  return (
    <Card
      title={t('settings.title')}
      aside={
        <IconButton
          icon={Pencil}
          fill="tint"
          label={t('settings.edit')}
          onPress={() => setEditing(true)}
        />
      }>
      {SETTINGS.map(setting => (
        <View key={setting}>
          <Text variant="detail" tone="soft">
            {t(`settings.${setting}.label`)}
          </Text>
          <Text>{organisation[setting]}</Text>
        </View>
      ))}
      {editing && (
        <SettingsDialog
          organisation={organisation}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
