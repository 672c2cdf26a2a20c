import {useNavigation} from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {ListChoices} from './useListChoices';

export function EmptyList({choices}: {choices: ListChoices}): ReactNode {
  const {t} = useTranslation('submissions');
  const navigation = useNavigation();

  if (choices.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.filteredTitle')}
        hint={t(
          choices.view === 'needsAction'
            ? 'empty.filteredWaitingHint'
            : 'empty.filteredHint',
        )}
      />
    );
  }
  if (choices.view === 'needsAction') {
    return (
      <EmptyState
        icon={CheckCheck}
        fill="done"
        title={t('empty.needsActionTitle')}
        hint={t('empty.arrivalsHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('empty.allTitle')}
      hint={t(choices.view ? 'empty.arrivalsHint' : 'empty.ownHint')}
      action={{
        label: t('empty.start'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'NewForm'}, {pop: true}),
      }}
    />
  );
}
