import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Text} from '../../../components/basics/Text';
import {useRefreshMe} from '../../../hooks/data/useAccount';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {Failure} from './Failure';

export function NoMembership(): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const {mutate: check, error, isSuccess} = useRefreshMe();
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
