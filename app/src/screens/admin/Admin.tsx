import {runsWholeOrganisation} from '@crewline/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import Network from 'lucide-react-native/icons/network';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, formatCount} from '../../components/basics/Badge';
import {Card} from '../../components/layout/Card';
import {IconDisc} from '../../components/basics/Icon';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {ListRow} from '../../components/layout/ListRow';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useFailedDeliveryCount} from '../../hooks/data/useDeliveries';
import {useOrgChart} from '../../hooks/data/useOrganisation';
import type {ScreenProps} from '../../navigation/routes';
import {SettingsCard} from './settings/SettingsCard';

const PLACES = [
  {name: 'Units', icon: Network, forUnitAdmins: true},
  {name: 'Members', icon: Users, forUnitAdmins: true},
  {name: 'Forms', icon: FileText, forUnitAdmins: true},
  {name: 'AlertRules', icon: BellRing, forUnitAdmins: false},
  {name: 'Deliveries', icon: Send, forUnitAdmins: false},
] as const;

export function Admin({navigation}: ScreenProps<'Admin'>): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const {membership} = useWorkspace();
  const chart = useOrgChart();
  const failed = useFailedDeliveryCount();
  const runsAll =
    chart !== undefined && runsWholeOrganisation(chart, membership);
  return (
    <InnerScreen title={t('common:tabs.Admin')} subtitle={membership.orgName}>
      <Card>
        {PLACES.filter(({forUnitAdmins}) => runsAll || forUnitAdmins).map(
          ({name, icon}) => (
            <ListRow
              key={name}
              leading={<IconDisc as={icon} />}
              title={t(`menu.${name}.title`)}
              detail={t(`menu.${name}.hint`)}
              badge={
                name === 'Deliveries' &&
                failed > 0 && (
                  <Badge
                    fill="high"
                    label={t('menu.failed', {total: formatCount(failed)})}
                  />
                )
              }
              onPress={() => navigation.navigate(name)}
            />
          ),
        )}
      </Card>
      {runsAll && <SettingsCard />}
    </InnerScreen>
  );
}
