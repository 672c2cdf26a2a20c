import {matchesSearch, type Template} from '@crewline/domain';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NoMatches} from '../../components/feedback/NoMatches';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {SearchBox} from '../../components/inputs/SearchBox';
import type {ScreenProps} from '../../navigation/routes';
import {ExampleDialog} from './components/ExampleDialog';
import {FormRow} from './components/FormRow';
import {useEditableForms} from './hooks/useEditableForms';

const SEARCH_FROM = 9;

function byNameArchivedLast(one: Template, other: Template): number {
  return (
    Number(one.status === 'archived') - Number(other.status === 'archived') ||
    one.name.localeCompare(other.name)
  );
}

export function Forms({navigation}: ScreenProps<'Forms'>): ReactNode {
  const {t} = useTranslation('builder');
  const {known, queries} = useEditableForms();
  const [query, setQuery] = useState('');
  const [choosing, setChoosing] = useState(false);
  const open = (id: string, example?: string): void =>
    navigation.navigate('FormBuilder', example ? {id, example} : {id});

  if (!known) {
    return (
      <InnerScreen title={t('list.title')}>
        <NotLoaded queries={queries} />
      </InnerScreen>
    );
  }
  const {chart, forms} = known;
  return (
    <InnerScreen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      scrolls={false}
      footer={
        <>
          <Button
            fill="tint"
            className="grow"
            label={t('list.fromExample')}
            onPress={() => setChoosing(true)}
          />
          <Button
            icon={Plus}
            className="grow"
            label={t('list.add')}
            onPress={() => open('new')}
          />
        </>
      }>
      <CardList
        items={forms
          .filter(({name}) => matchesSearch(query, name))
          .sort(byNameArchivedLast)}
        header={
          forms.length >= SEARCH_FROM && (
            <SearchBox
              on="gradient"
              label={t('list.search')}
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        renderRow={form => (
          <FormRow chart={chart} form={form} onPress={() => open(form.id)} />
        )}
        empty={
          forms.length > 0 ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState
              icon={FilePlus}
              title={t('list.emptyTitle')}
              hint={t('list.emptyHint')}
            />
          )
        }
      />
      {choosing && (
        <ExampleDialog
          onChoose={example => open('new', example)}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </InnerScreen>
  );
}
