import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {Fact} from '../../../components/layout/Fact';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {Text} from '../../../components/basics/Text';
import {useOrganisation} from '../../../hooks/data/useOrganisation';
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
