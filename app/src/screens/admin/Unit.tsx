import {administers, ROLES} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../components/feedback/AccessDenied';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {Banner} from '../../components/feedback/Banner';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {Heading} from '../../components/basics/Text';
import {useMemberChart} from '../../hooks/data/useMembers';
import {useSelf} from '../../hooks/data/useOrganisation';
import {shortTrail} from '../../lib/units';
import type {ScreenProps} from '../../navigation/routes';
import {InviteButton} from './invites/InviteButton';
import {MemberRow} from './members/MemberRow';
import {UnitActions} from './units/UnitActions';
import {useIsLeaderless} from './units/useIsLeaderless';

const SENIOR_FIRST = [...ROLES].reverse();

export function Unit({route}: ScreenProps<'Unit'>): ReactNode {
  const {t} = useTranslation('admin');
  const self = useSelf();
  const isLeaderless = useIsLeaderless();
  const {chart, queries} = useMemberChart();
  const unit = chart?.unit(route.params.id);

  if (!chart || !unit || !administers(chart, self, unit.id)) {
    return (
      <InnerScreen title={t('menu.Units.title')}>
        {chart ? <AccessDenied /> : <NotLoaded queries={queries} />}
      </InnerScreen>
    );
  }
  const members = [
    ...new Set([
      ...SENIOR_FIRST.flatMap(role => chart.holders(unit.id, [role])),
      ...chart.holders(unit.id),
    ]),
  ];
  return (
    <InnerScreen
      title={unit.name}
      subtitle={
        unit.parentId ? shortTrail(chart, unit.parentId) : t('unit.top')
      }
      scrolls={false}
      footer={
        !unit.archived && <InviteButton chart={chart} unitId={unit.id} />
      }>
      <CardList
        header={
          <>
            {unit.archived && (
              <Banner icon={Archive} message={t('unit.isArchived')} />
            )}
            {isLeaderless(unit) && (
              <Banner
                fill="high"
                icon={TriangleAlert}
                message={t('unit.leaderless')}
              />
            )}
            <UnitActions chart={chart} unit={unit} />
            {members.length > 0 && (
              <Heading className="px-4 pt-2">
                {t('members.count', {count: members.length})}
              </Heading>
            )}
          </>
        }
        items={members}
        renderRow={member => (
          <MemberRow chart={chart} member={member} unitId={unit.id} />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t('unit.empty.title')}
            hint={t(unit.archived ? 'unit.empty.archived' : 'unit.empty.hint')}
          />
        }
      />
    </InnerScreen>
  );
}
