import {
  administers,
  isKnown,
  ROLES,
  type Member,
  type OrgChart,
  type RoleAssignment,
} from '@crewline/domain';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {DialogSteps} from '../../../components/dialogs/Overlay';
import {Card} from '../../../components/layout/Card';
import {RoleRow} from '../../../components/people/RoleRow';
import {Text} from '../../../components/basics/Text';
import {useMemberChanges} from '../../../hooks/data/useMembers';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {LetGoDialog} from './LetGo';
import {RoleDialog} from './RoleDialog';
import {useRoleWords} from './useRoleWords';

type Step =
  {to: 'set'; held?: RoleAssignment} | {to: 'remove'; held: RoleAssignment};

export function MemberRoles({
  chart,
  member,
}: {
  chart: OrgChart;
  member: Member;
}): ReactNode {
  const {t} = useTranslation('admin');
  const self = useSelf();
  const roleWords = useRoleWords(chart);
  const {removeRole} = useMemberChanges(member.id);
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);
  // Above the tree there is no other role to change to, and one newer than this app can only be taken away.
  const open = (held: RoleAssignment): void =>
    setStep({
      to: held.unitId === null || !isKnown(ROLES, held.role) ? 'remove' : 'set',
      held,
    });

  return (
    <Card title={t('member.roles')}>
      {member.roles.map(held => (
        <RoleRow
          key={String(held.unitId)}
          chart={chart}
          held={held}
          onPress={
            administers(chart, self, held.unitId) ? () => open(held) : undefined
          }
        />
      ))}
      {member.roles.length === 0 && (
        <Text tone="soft">{t('member.noRoles')}</Text>
      )}
      <Button
        fill="tint"
        shape="small"
        icon={Plus}
        label={t('role.add')}
        onPress={() => setStep({to: 'set'})}
      />
      {step && (
        <DialogSteps>
          {step.to === 'set' ? (
            <RoleDialog
              chart={chart}
              member={member}
              held={step.held}
              onRemove={held => setStep({to: 'remove', held})}
              onClose={close}
            />
          ) : (
            <LetGoDialog
              after={{
                ...member,
                roles: member.roles.filter(
                  ({unitId}) => unitId !== step.held.unitId,
                ),
              }}
              words={{
                ...t('role.remove', {
                  name: member.name,
                  role: roleWords(step.held),
                  returnObjects: true,
                }),
                ...(member.id === self.id &&
                  step.held.role === 'admin' && {message: t('role.ownAdmin')}),
              }}
              make={() => removeRole(step.held.unitId)}
              onClose={close}
            />
          )}
        </DialogSteps>
      )}
    </Card>
  );
}
