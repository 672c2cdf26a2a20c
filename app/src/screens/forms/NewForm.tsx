import {holdsAnyRole, matchesSearch} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {SearchBox} from '../../components/inputs/SearchBox';
import {TAB_CONTENT, TabScreen} from '../../components/layout/TabScreen';
import {useFillableForms} from '../../hooks/data/useTemplates';
import {useSelf} from '../../hooks/data/useOrganisation';
import {FormCard} from './components/FormCard';

function NoForms({query}: {query: string}): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const {forms, queries} = useFillableForms();
  const isAdmin = holdsAnyRole(useSelf(), ['admin']);

  if (!forms) return <NotLoaded queries={queries} />;
  if (forms.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatch')}
        hint={t('common:noMatches', {query})}
      />
    );
  }
  const build = {
    label: t('none.build'),
    onPress: () => navigation.navigate('Forms'),
  };
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('none.title')}
      hint={t(isAdmin ? 'none.adminHint' : 'none.hint')}
      action={isAdmin ? build : undefined}
    />
  );
}

export function NewForm(): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const {forms = []} = useFillableForms();
  const [query, setQuery] = useState('');
  return (
    <TabScreen
      title={t('common:tabs.NewForm')}
      scrolls={false}
      toolbar={
        forms.length > 0 && (
          <SearchBox
            label={t('search')}
            on="gradient"
            value={query}
            onChangeText={setQuery}
          />
        )
      }>
      <FlatList
        contentContainerClassName={TAB_CONTENT}
        keyboardShouldPersistTaps="handled"
        data={forms.filter(({name, description}) =>
          matchesSearch(query, name, description),
        )}
        renderItem={({item}) => (
          <FormCard form={item} onOpen={() => setQuery('')} />
        )}
        ListEmptyComponent={<NoForms query={query} />}
      />
    </TabScreen>
  );
}
