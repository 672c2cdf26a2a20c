import {useNavigation} from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {ListChoices} from './useListChoices';

interface EmptyListProps {
  choices: ListChoices;
  /** Only the device was searched. */
  isCutOff: boolean;
}

export function EmptyList({choices, isCutOff}: EmptyListProps): ReactNode {
  const {t} = useTranslation('submissions');
  const navigation = useNavigation();
  const {view, searchEverywhere} = choices;

  if (choices.scope.q) {
    const advice = isCutOff ? 'search.deviceHint' : 'search.noneHint';
    return (
      <EmptyState
        icon={SearchX}
        title={t(isCutOff ? 'search.noneOnDevice' : 'empty.filteredTitle')}
        hint={t(searchEverywhere ? 'search.narrowedHint' : advice)}
        action={
          searchEverywhere && {
            label: t('search.everywhere'),
            onPress: searchEverywhere,
          }
        }
      />
    );
  }
  if (choices.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.filteredTitle')}
        hint={t(
          view === 'needsAction'
            ? 'empty.filteredWaitingHint'
            : 'empty.filteredHint',
        )}
      />
    );
  }
  if (view === 'needsAction' || view === 'open') {
    return (
      <EmptyState
        icon={CheckCheck}
        fill="done"
        title={t(`empty.${choices.onlyMine ? 'mine' : view}Title`)}
        hint={t(view === 'open' ? 'empty.openHint' : 'empty.arrivalsHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('empty.allTitle')}
      hint={t(view ? 'empty.arrivalsHint' : 'empty.ownHint')}
      action={{
        label: t('empty.start'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'NewForm'}, {pop: true}),
      }}
    />
  );
}
