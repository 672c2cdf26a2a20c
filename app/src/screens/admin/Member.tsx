import {canManageMember} from '@crewline/domain';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../components/feedback/AccessDenied';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {Banner} from '../../components/feedback/Banner';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {PersonCard} from '../../components/people/PersonCard';
import {useMemberChart} from '../../hooks/data/useMembers';
import {useSelf} from '../../hooks/data/useOrganisation';
import type {ScreenProps} from '../../navigation/routes';
import {OpenInvites} from './invites/OpenInvites';
import {ActivationButton} from './members/ActivationButton';
import {MemberRoles} from './members/MemberRoles';
import {PrimaryUnit} from './members/PrimaryUnit';

export function Member({route}: ScreenProps<'Member'>): ReactNode {
  const {t} = useTranslation('admin');
  const self = useSelf();
  const {chart, queries} = useMemberChart();
  const member = chart?.person(route.params.id);

  if (!chart || !member) {
    return (
      <InnerScreen title={t('member.title')}>
        {chart ? <AccessDenied /> : <NotLoaded queries={queries} />}
      </InnerScreen>
    );
  }
  return (
    <InnerScreen title={t('member.title')}>
      <PersonCard person={member} />
      {!member.active && (
        <Banner fill="high" icon={UserX} message={t('member.isDeactivated')} />
      )}
      <MemberRoles chart={chart} member={member} />
      <OpenInvites chart={chart} email={member.email} />
      {canManageMember(chart, self, member) ? (
        <>
          <PrimaryUnit chart={chart} member={member} />
          <ActivationButton member={member} />
        </>
      ) : (
        <Banner icon={Lock} message={t('member.beyondMe')} />
      )}
    </InnerScreen>
  );
}
