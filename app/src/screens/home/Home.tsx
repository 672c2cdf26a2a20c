import {holdsAnyRole, RESPONDING_ROLES} from '@crewline/domain';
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
import {Drafts} from './components/Drafts';
import {FailedDeliveries} from './components/FailedDeliveries';
import {OutboxCard} from './components/OutboxCard';
import {Recent} from './components/Recent';
import {RefusedReports} from './components/RefusedReports';
import {Resent} from './components/Resent';
import {ScrollToNews} from './components/ScrollToNews';
import {Shortcuts} from './components/Shortcuts';
import {Waiting} from './components/Waiting';

/** One column on a phone. On a desk, what waits for a leader has a column to itself. */
export function Home(): ReactNode {
  const {t} = useTranslation();
  const isDesk = useIsDesk();
  const scroller = useRef<ScrollView>(null);
  const responds = holdsAnyRole(useSelf(), RESPONDING_ROLES);
  const reporting = (
    <>
      <Shortcuts />
      <Drafts />
    </>
  );
  const column = isDesk ? 'flex-1 gap-3' : 'gap-2.5';

  return (
    <TapGuard>
      <TabScreen title={t('tabs.Home')} wide={isDesk} scrollRef={scroller}>
        <ScrollToNews scroller={scroller} />
        <View className={isDesk ? 'flex-row gap-3' : 'gap-2.5'}>
          <View className={column}>
            <OutboxCard />
            <Resent />
            <Waiting />
            <RefusedReports />
            <FailedDeliveries />
            <DutyCard />
            {responds ? <PushBanner /> : reporting}
          </View>
          <View className={column}>
            {responds && reporting}
            <StrandedReports />
            <Recent />
            <InstallOffer />
          </View>
        </View>
      </TabScreen>
    </TapGuard>
  );
}
