import {canManageMember} from '@crewline/domain';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../components/AccessDenied';
import {InnerScreen} from '../../components/InnerScreen';
import {Notice} from '../../components/Notice';
import {NotLoaded} from '../../components/NotLoaded';
import {PersonCard} from '../../components/PersonCard';
import {useMemberChart} from '../../hooks/members';
import {useSelf} from '../../hooks/organisation';
import type {ScreenProps} from '../../navigation/routes';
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
        <Notice fill="high" icon={UserX} message={t('member.isDeactivated')} />
      )}
      <MemberRoles chart={chart} member={member} />
      {canManageMember(chart, self, member) ? (
        <>
          <PrimaryUnit chart={chart} member={member} />
          <ActivationButton member={member} />
        </>
      ) : (
        <Notice icon={Lock} message={t('member.beyondMe')} />
      )}
    </InnerScreen>
  );
}
