import LogOut from 'lucide-react-native/icons/log-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/layout/Card';
import {Icon} from '../../components/basics/Icon';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {ListRow} from '../../components/layout/ListRow';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useMenu} from '../../navigation/useMenu';
import {SignOutDialog} from '../../components/dialogs/SignOutDialog';
import {AccountCard} from './components/AccountCard';
import {DetailsCard} from './components/DetailsCard';
import {LanguageCard} from './components/LanguageCard';
import {OptInCard} from './components/OptInCard';
import {RolesCard} from './components/RolesCard';
import {SharingCard} from './components/SharingCard';

export function Profile(): ReactNode {
  const {t} = useTranslation(['common', 'account']);
  const {membership} = useWorkspace();
  const {extras} = useMenu();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <InnerScreen
      title={t('profile')}
      subtitle={membership.orgName}
      footer={
        <Button
          fill="page"
          className="grow"
          tone="error"
          icon={LogOut}
          label={t('account:signOut.label')}
          onPress={() => setSigningOut(true)}
        />
      }>
      <DetailsCard />
      {extras.length > 0 && (
        <Card>
          {extras.map(({name, icon, label, open}) => (
            <ListRow
              key={name}
              leading={<Icon as={icon} tone="action" />}
              title={label}
              onPress={open}
            />
          ))}
        </Card>
      )}
      <OptInCard />
      <LanguageCard />
      <RolesCard />
      <AccountCard />
      <SharingCard />

      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </InnerScreen>
  );
}
