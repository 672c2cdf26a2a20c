import {memberChangeSchema} from '@crewline/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {PersonCard} from '../../../components/people/PersonCard';
import {showToast} from '../../../components/feedback/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useMe} from '../../../hooks/data/useAccount';
import {useMemberChanges} from '../../../hooks/data/useMembers';
import {useSave} from '../../../hooks/ui/useSave';
import {
  ContactFields,
  type Contact,
} from '../../../components/inputs/ContactFields';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

function DetailsDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const {memberId, name, phone} = useWorkspace().membership;
  const [contact, setContact] = useUnsavedState<Contact>('contact', {
    name,
    phone: phone ?? '',
  });
  const others = useMe()?.memberships.filter(
    other => other.memberId !== memberId,
  );
  const save = useSave({
    schema: memberChangeSchema,
    send: useMemberChanges(memberId).change,
    onSaved() {
      onClose();
      showToast(t('details.saved'));
    },
  });
  const submit = (): void => save.submit(contact);
  return (
    <ConfirmDialog
      title={t('details.edit')}
      confirmLabel={t('common:actions.save')}
      busy={save.busy}
      error={save.errorBeyond('name', 'phone')}
      onConfirm={submit}
      onCancel={onClose}>
      <ContactFields
        value={contact}
        others={others ?? []}
        problemAt={save.problemAt}
        onChange={setContact}
        onSubmit={submit}
      />
    </ConfirmDialog>
  );
}

export function DetailsCard(): ReactNode {
  const {t} = useTranslation('profile');
  const {membership} = useWorkspace();
  const email = useMe()?.email;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <PersonCard
        person={{...membership, email}}
        aside={
          <IconButton
            icon={Pencil}
            fill="tint"
            label={t('details.edit')}
            onPress={() => setEditing(true)}
          />
        }
      />
      {editing && <DetailsDialog onClose={() => setEditing(false)} />}
    </>
  );
}
