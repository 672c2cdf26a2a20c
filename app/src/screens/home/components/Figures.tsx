import {holdsAnyRole, RESPONDING_ROLES} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatCount} from '../../../components/basics/Badge';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useHeldPresence} from '../../../components/layout/TapGuard';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useRecordCounts} from '../../../hooks/data/useSubmissions';
import {useOverdueTaskCount} from '../../../hooks/data/useTasks';
import {useFiledToday} from '../../submissions/list/FiledLine';
import {useOpenList} from '../../submissions/useOpenList';

const WRAPPING = 'flex-row flex-wrap gap-2.5';
/** Pairs wrap together, so four never split three and one. */
const PAIR = `max-w-full grow basis-text-[19rem] content-stretch ${WRAPPING}`;

const TONES = {
  needsAction: 'on-high',
  unresolved: 'error',
  waiting: 'error',
  overdueTasks: 'on-high',
  filed: 'action',
} as const;

interface FigureProps {
  name: keyof typeof TONES;
  /** Undefined until it is known. */
  count: number | undefined;
  onPress(): void;
}

function Figure({name, count, onPress}: FigureProps): ReactNode {
  const {t} = useTranslation('home');
  return (
    <Touchable
      className="max-w-full grow basis-text-[8.5rem] rounded-2xl bg-card py-3 pl-4 pr-2.5"
      onPress={onPress}>
      <Text variant="figure" tone={count ? TONES[name] : 'soft'}>
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <View className="grow flex-row items-end">
        <Text className="flex-1 self-start">
          {t(`figures.${name}`, {count: count ?? 0})}
        </Text>
        <Icon as={ChevronRight} size={20} />
      </View>
    </Touchable>
  );
}

/** A leader's and a manager's, which stay in their places at zero. */
function DailyFigures(): ReactNode {
  const openList = useOpenList();
  const counts = useRecordCounts().data;
  const navigation = useNavigation();
  const overdueTasks = useOverdueTaskCount();
  const filed = useFiledToday(counts);
  return (
    <>
      <View className={PAIR}>
        <Figure
          name="needsAction"
          count={counts?.count}
          onPress={() => openList({view: 'needsAction'})}
        />
        <Figure
          name="unresolved"
          count={counts?.seriousUnresolved}
          onPress={() => openList({stage: 'unresolved', serious: 'true'})}
        />
      </View>
      <View className={PAIR}>
        <Figure
          name="overdueTasks"
          count={overdueTasks}
          onPress={() => navigation.navigate('Tasks', {view: 'overdue'})}
        />
        <Figure
          name="filed"
          count={filed?.count}
          onPress={() => openList(filed?.filters ?? {status: 'filed'})}
        />
      </View>
    </>
  );
}

/** Each figure opens the list that it counts. An admin's own come only when something waits. */
export function Figures(): ReactNode {
  const self = useSelf();
  const openList = useOpenList();
  const responds = holdsAnyRole(self, RESPONDING_ROLES);
  const isAdmin = holdsAnyRole(self, ['admin']);
  const counts = useRecordCounts(isAdmin).data;
  // An admin who leads nothing has these as a card.
  const seriousWait = useHeldPresence(
    isAdmin && responds && !!counts?.seriousWaiting,
  );
  // The records of a unit with no leader fall to the admins.
  const standsIn = useHeldPresence(isAdmin && !responds && !!counts?.count);

  if (!responds && !standsIn) return null;
  return (
    <View className={WRAPPING}>
      {responds && <DailyFigures />}
      {standsIn && (
        <Figure
          name="needsAction"
          count={counts?.count}
          onPress={() => openList({view: 'needsAction'})}
        />
      )}
      {seriousWait && (
        <Figure
          name="waiting"
          count={counts?.seriousWaiting}
          onPress={() => openList({stage: 'waiting', serious: 'true'})}
        />
      )}
    </View>
  );
}
