import type {Member} from '@crewline/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {useMemberChanges} from '../../../hooks/data/useMembers';
import {ConfidentialReach} from '../components/ConfidentialReach';
import {LetGoDialog} from './LetGo';

export function ActivationButton({member}: {member: Member}): ReactNode {
  const {id, name, active} = member;
  const {t} = useTranslation('admin');
  const {change} = useMemberChanges(id);
  const [asked, setAsked] = useState<'deactivate' | 'reactivate'>();
  const asking = (to: 'deactivate' | 'reactivate') => ({
    words: t(`member.${to}`, {name, returnObjects: true}),
    make: () => change({active: to === 'reactivate'}),
    onClose: () => setAsked(undefined),
  });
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
      {asked === 'deactivate' && (
        <LetGoDialog after={{...member, active: false}} {...asking(asked)} />
      )}
      {asked === 'reactivate' && (
        <ChangeDialog destructive={false} {...asking(asked)}>
          <ConfidentialReach people={[{...member, active: true}]} />
        </ChangeDialog>
      )}
    </>
  );
}
