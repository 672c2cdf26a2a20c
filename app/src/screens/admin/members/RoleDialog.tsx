import type {Member, OrgChart, RoleAssignment} from '@crewline/domain';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Banner} from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/Toasts';
import {useMemberChanges} from '../../../hooks/data/useMembers';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useReason} from '../../../hooks/words/useReason';
import {useSave} from '../../../hooks/ui/useSave';
import {ConfidentialReach} from '../components/ConfidentialReach';
import {useLetGo} from './LetGo';
import {
  chosenRoleSchema,
  RoleChips,
  RoleFields,
  type ChosenRole,
} from './RoleFields';
import {useRoleWords} from './useRoleWords';

interface RoleDialogProps {
  chart: OrgChart;
  member: Member;
  /** The role to change. Without one, a role is added. */
  held: RoleAssignment | undefined;
  onRemove(held: RoleAssignment): void;
  onClose(): void;
}

export function RoleDialog({
  chart,
  member,
  held,
  onRemove,
  onClose,
}: RoleDialogProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const isMe = useSelf().id === member.id;
  const roleWords = useRoleWords(chart);
  const reasonOf = useReason();
  const [chosen, setChosen] = useState<ChosenRole>(
    held ?? {role: 'worker', unitId: undefined},
  );
  const replaced = member.roles.find(
    ({unitId, role}) => unitId === chosen.unitId && role !== chosen.role,
  );
  const after = {
    ...member,
    roles: member.roles
      .filter(({unitId}) => unitId !== chosen.unitId)
      .concat(chosenRoleSchema.safeParse(chosen).data ?? []),
  };
  const {counting, warning} = useLetGo(after);
  const save = useSave({
    schema: chosenRoleSchema,
    send: useMemberChanges(member.id).setRole,
    onSaved() {
      onClose();
      showToast(t('role.saved'));
    },
  });
  function choose(next: ChosenRole): void {
    setChosen(next);
    if (save.failure) save.reset();
  }

  return (
    <ConfirmDialog
      title={held ? roleWords(held) : t('role.add')}
      confirmLabel={t('common:actions.save')}
      busy={save.busy || (replaced && counting)}
      error={held ? reasonOf(save.failure) : save.errorBeyond('unitId')}
      onConfirm={() => save.submit(chosen)}
      onCancel={onClose}>
      {held ? (
        <RoleChips
          role={chosen.role}
          onChange={role => choose({...held, role})}
        />
      ) : (
        <RoleFields
          chart={chart}
          value={chosen}
          unitError={save.problemAt('unitId')}
          onChange={choose}
        />
      )}
      {replaced && !held && (
        <Banner
          icon={Info}
          message={t('role.replaces', {role: roleWords(replaced)})}
        />
      )}
      <ConfidentialReach people={[after]} />
      {replaced && warning}
      {isMe && replaced?.role === 'admin' && (
        <Banner fill="high" icon={TriangleAlert} message={t('role.ownAdmin')} />
      )}
      {held && (
        <Button
          fill="page"
          tone="error"
          shape="small"
          label={t('role.removeThis')}
          onPress={() => onRemove(held)}
        />
      )}
    </ConfirmDialog>
  );
}
