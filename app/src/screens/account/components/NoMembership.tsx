import {useMutation} from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Text} from '../../../components/basics/Text';
import {useSession} from '../../../contexts/SessionContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {Failure} from './Failure';

export function NoMembership(): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const {
    mutate: check,
    error,
    isSuccess,
  } = useMutation({mutationFn: useSession().session.refreshMe});
  return (
    <>
      <EmptyState
        icon={UserX}
        fill="high"
        title={t('organisations.none.title')}
        hint={t('organisations.none.hint')}
        action={{label: t('organisations.none.check'), onPress: check}}
      />
      {error && (
        <Failure failure={error} message={words.error(error)} onRetry={check} />
      )}
      {isSuccess && (
        <Text role="status" className="text-center">
          {t('organisations.none.unchanged')}
        </Text>
      )}
    </>
  );
}
