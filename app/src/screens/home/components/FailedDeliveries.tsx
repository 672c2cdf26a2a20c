import {useNavigation} from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {IconDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useHeldPresence} from '../../../components/layout/TapGuard';
import {useFailedDeliveryCount} from '../../../hooks/data/useDeliveries';

export function FailedDeliveries(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const count = useFailedDeliveryCount();
  return (
    useHeldPresence(count > 0) && (
      <Card>
        <ListRow
          leading={<IconDisc as={MailWarning} fill="high" />}
          title={t('failed.title', {count, total: formatCount(count)})}
          detail={t('failed.hint')}
          onPress={() => navigation.navigate('Deliveries')}
        />
      </Card>
    )
  );
}
