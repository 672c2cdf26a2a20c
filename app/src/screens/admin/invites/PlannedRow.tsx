import type {Invite, OrgChart} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {FieldError} from '../../../components/inputs/Labelled';
import {useRevokeInvite} from '../../../hooks/data/useInvites';
import {useReason} from '../../../hooks/words/useReason';
import type {PlannedInvite} from '../../../lib/invites/planInvites';
import {dotted} from '../../../lib/lists';
import {useRoleWords} from '../members/useRoleWords';

export type ProblemRow = Extract<PlannedInvite, {kind: 'problem'}>;

interface LineProps {
  person: PlannedInvite['person'];
  icon: ComponentProps<typeof Icon>;
  words: string;
  children?: ReactNode;
}

function Line({person, icon, words, children}: LineProps): ReactNode {
  const address = person.email ?? person.address;
  const title = person.name || address || person.line.trim();
  return (
    <View
      role="group"
      aria-label={address || title}
      className="flex-row gap-3 py-1">
      <Icon {...icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text className="max-w-full">{title}</Text>
          {Boolean(person.name && address) && (
            <Text variant="detail" tone="soft" className="max-w-full">
              {address}
            </Text>
          )}
        </View>
        <Text variant="detail" tone={icon.tone}>
          {words}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function ProblemLine({person, problem}: ProblemRow): ReactNode {
  const {t} = useTranslation('admin');
  return (
    <Line
      person={person}
      icon={{as: CircleAlert, tone: 'error'}}
      words={t(`invite.problems.${problem}`, {
        unit: person.units.join(' › '),
        role: person.role,
      })}
    />
  );
}

function RevokeButton({invites}: {invites: Invite[]}): ReactNode {
  const {t} = useTranslation('admin');
  const reasonOf = useReason();
  const revoke = useRevokeInvite();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => Promise.all(invites.map(({id}) => revoke(id))),
  });
  return (
    <View className="items-start gap-1 pt-1.5">
      <Button
        fill="tint"
        shape="small"
        label={t('invite.revokeEarlier', {count: invites.length})}
        busy={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={reasonOf(error)} />
    </View>
  );
}

/** One person, and what Send would do for them. Once it is under way, `fixed` takes the buttons away. */
export function PlannedRow({
  chart,
  row,
  fixed,
}: {
  chart: OrgChart;
  row: PlannedInvite;
  fixed: boolean;
}): ReactNode {
  const {t} = useTranslation('admin');
  const roleWords = useRoleWords(chart);
  const {person} = row;

  if (row.kind === 'problem') return <ProblemLine {...row} />;
  if (row.kind === 'ready')
    return (
      <Line
        person={person}
        icon={{as: UserPlus, tone: 'action'}}
        words={roleWords(row.invite)}
      />
    );
  if (row.kind === 'member') {
    const roles =
      dotted(...row.member.roles.map(roleWords)) || t('members.noRole');
    return (
      <Line
        person={person}
        icon={{as: UserCheck, tone: 'soft'}}
        words={t('invite.isMember', {roles})}
      />
    );
  }
  const roles = dotted(...row.invites.map(roleWords));
  return row.wanted ? (
    <Line
      person={person}
      icon={{as: MailWarning, tone: 'on-high'}}
      words={t('invite.isInvitedOtherwise', {
        roles,
        wanted: roleWords(row.wanted),
      })}>
      {!fixed && <RevokeButton invites={row.invites} />}
    </Line>
  ) : (
    <Line
      person={person}
      icon={{as: Mail, tone: 'soft'}}
      words={t('invite.isInvited', {roles})}
    />
  );
}
