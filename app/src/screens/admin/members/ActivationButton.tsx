import type {Member} from '@crewline/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {useMemberChanges} from '../../../hooks/data/useMembers';

export function ActivationButton({
  member: {id, name, active},
}: {
  member: Member;
}): ReactNode {
  const {t} = useTranslation('admin');
  const {change} = useMemberChanges(id);
  const [asked, setAsked] = useState<'deactivate' | 'reactivate'>();
  return (
    <>
      {active ? (
        <Button
          fill="card"
          tone="error"
          icon={UserX}
          label={t('member.deactivate.confirm')}
          onPress={() => setAsked('deactivate')}
        />
      ) : (
        <Button
          icon={UserCheck}
          label={t('member.reactivate.confirm')}
          onPress={() => setAsked('reactivate')}
        />
      )}
      {asked && (
        <ChangeDialog
          words={t(`member.${asked}`, {name, returnObjects: true})}
          destructive={asked === 'deactivate'}
          make={() => change({active: asked === 'reactivate'})}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
