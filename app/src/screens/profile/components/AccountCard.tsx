import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Ticket from 'lucide-react-native/icons/ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useMe} from '../../../hooks/data/useAccount';
import {PasswordDialog} from './PasswordDialog';

export function AccountCard(): ReactNode {
  const {t} = useTranslation(['profile', 'account']);
  const navigation = useNavigation();
  const me = useMe();
  const [changing, setChanging] = useState(false);
  if (!me) return null;
  const title = t(me.hasPassword ? 'password.change' : 'password.set');
  return (
    <Card title={t('account')}>
      <ListRow
        leading={<Icon as={KeyRound} tone="action" />}
        title={title}
        onPress={() => setChanging(true)}
      />
      {me.memberships.length > 1 && (
        <ListRow
          leading={<Icon as={ArrowLeftRight} tone="action" />}
          title={t('switch')}
          onPress={() => navigation.navigate('ChooseOrganisation')}
        />
      )}
      <ListRow
        leading={<Icon as={Ticket} tone="action" />}
        title={t('account:invite.have')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      {changing && (
        <PasswordDialog
          title={title}
          me={me}
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
}
