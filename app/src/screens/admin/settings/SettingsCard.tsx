import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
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
        <Fact key={setting} label={t(`settings.${setting}.label`)}>
          <Text>{organisation[setting]}</Text>
        </Fact>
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
