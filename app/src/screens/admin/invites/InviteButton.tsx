import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {DialogSteps} from '../../../components/dialogs/Overlay';
import {InviteDialog, type InviteDialogProps} from './InviteDialog';

export function InviteButton(
  place: Pick<InviteDialogProps, 'chart' | 'unitId'>,
): ReactNode {
  const {t} = useTranslation('admin');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={UserPlus}
        label={t('invite.title')}
        className="grow"
        onPress={() => setOpen(true)}
      />
      {open && (
        <DialogSteps>
          <InviteDialog {...place} onClose={() => setOpen(false)} />
        </DialogSteps>
      )}
    </>
  );
}
