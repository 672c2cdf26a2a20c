import {useNavigation} from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useSteadyPresence} from '../../../components/SteadyArea';
import {useFailedDeliveryCount} from '../../../hooks/deliveries';

export function FailedDeliveries(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const count = useFailedDeliveryCount();
  return (
    useSteadyPresence(count > 0) && (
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
