import {ROLES, holdsAnyRole, type Membership} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/people/Avatar';
import {Badge} from '../../components/basics/Badge';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/layout/Card';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {FieldError} from '../../components/inputs/Labelled';
import {ListRow} from '../../components/layout/ListRow';
import {useSession} from '../../contexts/SessionContext';
import {useIsShared, useMe} from '../../hooks/data/useAccount';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {dotted} from '../../lib/lists';
import type {ScreenProps} from '../../navigation/routes';
import {StrandedReports} from '../outbox/components/StrandedReports';
import {Masthead} from './components/Masthead';
import {NoMembership} from './components/NoMembership';
import {QuietButton} from './components/QuietButton';
import {SignOutDialog} from '../../components/dialogs/SignOutDialog';

export function ChooseOrganisation({
  navigation,
}: ScreenProps<'ChooseOrganisation'>): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const words = useErrorWords();
  const {session, state} = useSession();
  const isShared = useIsShared();
  const me = useMe();
  const choice = useMutation({
    mutationFn: session.chooseOrganisation,
  });
  const [signingOut, setSigningOut] = useState(false);
  const presentId =
    state.status === 'signedIn' ? state.membership.orgId : undefined;

  function rowOf(membership: Membership): ReactNode {
    const {orgId, orgName} = membership;
    const roles = ROLES.filter(role => holdsAnyRole(membership, [role]));
    return (
      <ListRow
        key={orgId}
        leading={<Avatar name={orgName} />}
        title={orgName}
        detail={dotted(...roles.map(role => t(`common:role.${role}`)))}
        badge={
          orgId === presentId && (
            <Badge fill="done" label={t('organisations.present')} />
          )
        }
        onPress={
          orgId === presentId ? navigation.goBack : () => choice.mutate(orgId)
        }
      />
    );
  }

  return (
    <CentredScreen>
      <Masthead title={t('organisations.title')} line={me?.email} />
      <StrandedReports />
      {me?.memberships.length ? (
        <Card>
          {me.memberships.map(rowOf)}
          {choice.error && <FieldError message={words.error(choice.error)} />}
        </Card>
      ) : (
        <NoMembership />
      )}
      <Button
        shape="pill"
        fill="card"
        className="border border-line"
        label={t('invite.have')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      {isShared && (
        <QuietButton
          label={t('people.switch')}
          onPress={session.lock.handOver}
        />
      )}
      {presentId ? (
        <QuietButton
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
      ) : (
        <QuietButton
          label={t('signOut.label')}
          onPress={() => setSigningOut(true)}
        />
      )}
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </CentredScreen>
  );
}
