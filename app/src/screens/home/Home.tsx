import {holdsAnyRole, READING_ROLES, RESPONDING_ROLES} from '@crewline/domain';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {DutyCard} from '../../components/feedback/DutyCard';
import {InstallOffer} from '../../components/feedback/InstallOffer';
import {PushBanner} from '../../components/feedback/PushBanner';
import {TapGuard} from '../../components/layout/TapGuard';
import {TabScreen} from '../../components/layout/TabScreen';
import {useSelf} from '../../hooks/data/useOrganisation';
import {useIsDesk} from '../../themes/useIsDesk';
import {StrandedReports} from '../outbox/components/StrandedReports';
import {MyTasks, OverdueTasks} from '../tasks/TaskCards';
import {Advice} from './components/Advice';
import {Drafts} from './components/Drafts';
import {FailedDeliveries} from './components/FailedDeliveries';
import {Figures} from './components/Figures';
import {HomeSearch} from './components/HomeSearch';
import {MyAlerts} from './components/MyAlerts';
import {News} from './components/News';
import {OutboxCard} from './components/OutboxCard';
import {Recent} from './components/Recent';
import {RefusedReports} from './components/RefusedReports';
import {Resent} from './components/Resent';
import {ScrollToNews} from './components/ScrollToNews';
import {Serious} from './components/Serious';
import {Shortcuts} from './components/Shortcuts';

const WIDTHS = {wide: 'flex-[5]', narrow: 'flex-[3]', half: 'flex-1'};

/** Side by side on a desk, and one after the other on a phone. */
function Columns({children}: {children: ReactNode}): ReactNode {
  return (
    <View className={`gap-2.5 ${useIsDesk() ? 'flex-row' : ''}`}>
      {children}
    </View>
  );
}

function Column({
  width,
  children,
}: {
  width: keyof typeof WIDTHS;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={`gap-2.5 ${useIsDesk() ? WIDTHS[width] : ''}`}>
      {children}
    </View>
  );
}

const NOTICES = (
  <>
    <RefusedReports />
    <FailedDeliveries />
    <DutyCard />
  </>
);
const MY_WORK = (
  <>
    <Shortcuts />
    <MyTasks />
    <Drafts />
    <StrandedReports />
  </>
);
const LATEST = (
  <>
    <Recent />
    <InstallOffer />
  </>
);

function LeadersCards(): ReactNode {
  const serious = <Serious stage="unresolved" />;
  const side = (
    <>
      <OverdueTasks />
      {NOTICES}
      <PushBanner />
      {MY_WORK}
      <MyAlerts />
    </>
  );
  return useIsDesk() ? (
    <Columns>
      <Column width="wide">
        {serious}
        {LATEST}
      </Column>
      <Column width="narrow">{side}</Column>
    </Columns>
  ) : (
    <>
      {serious}
      {side}
      {LATEST}
    </>
  );
}

function MembersCards(): ReactNode {
  const isAdmin = holdsAnyRole(useSelf(), ['admin']);
  return (
    <>
      {isAdmin && <Serious stage="waiting" />}
      <Columns>
        <Column width="half">
          <MyAlerts />
          {NOTICES}
          {MY_WORK}
        </Column>
        <Column width="half">{LATEST}</Column>
      </Columns>
    </>
  );
}

/** News of my own reports comes first. Then a leader has what is open in their units, and anyone else the forms. */
export function Home(): ReactNode {
  const {t} = useTranslation();
  const isDesk = useIsDesk();
  const self = useSelf();
  const scroller = useRef<ScrollView>(null);

  return (
    <TapGuard>
      <TabScreen
        title={t('tabs.Home')}
        aside={isDesk && holdsAnyRole(self, READING_ROLES) && <HomeSearch />}
        wide={isDesk}
        scrollRef={scroller}>
        <ScrollToNews scroller={scroller} />
        <Advice />
        <OutboxCard />
        <News />
        <Resent />
        <Figures />
        {holdsAnyRole(self, RESPONDING_ROLES) ? (
          <LeadersCards />
        ) : (
          <MembersCards />
        )}
      </TabScreen>
    </TapGuard>
  );
}
