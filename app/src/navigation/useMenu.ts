import {holdsAnyRole, READING_ROLES, type Role} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../components/basics/Badge';
import {useWorkspace} from '../contexts/WorkspaceContext';
import {
  useUnacknowledgedAlertCount,
  useUnreadNews,
} from '../hooks/data/useAlerts';
import {useOutbox} from '../hooks/data/useOutbox';
import type {TabParams} from './routes';

export interface MenuItem {
  name: string;
  icon: LucideIcon;
  label: string;
  /** The label with its count. */
  spokenLabel: string;
  count: number;
  open(): void;
}

const ICONS = {
  Home: House,
  NewForm: CirclePlus,
  Submissions: ClipboardList,
  Alerts: Bell,
  Tasks: Wrench,
  Trends: ChartColumn,
  Admin: Settings,
};

/** The four tabs, and the further places that this person's roles open. */
export function useMenu(): {tabs: MenuItem[]; extras: MenuItem[]} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {membership} = useWorkspace();
  const outboxCount = useOutbox().count;
  const alertCount =
    (useUnacknowledgedAlertCount() ?? 0) + useUnreadNews().length;

  function item(
    name: keyof typeof ICONS,
    count: number,
    open: () => void,
  ): MenuItem {
    const label = t(`tabs.${name}`);
    const spokenLabel =
      count > 0
        ? t('tabs.withCount', {label, total: formatCount(count)})
        : label;
    return {name, icon: ICONS[name], label, spokenLabel, count, open};
  }
  const tab = (screen: keyof TabParams, count = 0): MenuItem =>
    item(screen, count, () =>
      navigation.navigate('Tabs', {screen, merge: true}, {pop: true}),
    );
  const extra = (
    name: 'Tasks' | 'Trends' | 'Admin',
    roles: readonly Role[],
  ): MenuItem[] =>
    holdsAnyRole(membership, roles)
      ? [item(name, 0, () => navigation.navigate(name, undefined, {pop: true}))]
      : [];

  return {
    tabs: [
      tab('Home', outboxCount),
      tab('NewForm'),
      tab('Submissions'),
      tab('Alerts', alertCount),
    ],
    extras: [
      ...extra('Tasks', READING_ROLES),
      ...extra('Trends', ['manager', 'admin']),
      ...extra('Admin', ['admin']),
    ],
  };
}
