import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ListEnd} from '../../../components/layout/ListEnd';
import type {ShownList} from '../../../hooks/data/useShownRecords';
import {EmptyList} from './EmptyList';
import {FiledLine} from './FiledLine';
import type {ListChoices} from './useListChoices';

interface EdgeProps {
  list: ShownList;
  choices: ListChoices;
  isEmpty: boolean;
}

/** An empty list on the device says nothing, but a search that finds nothing there is an answer. */
function showsDeviceOnly({list, choices, isEmpty}: EdgeProps): boolean {
  return list.isCutOff && (!isEmpty || choices.scope.q !== undefined);
}

export function mayLackRows(edge: EdgeProps): boolean {
  return showsDeviceOnly(edge) || edge.list.isIndexing;
}

/** Above the rows: why some may be missing. */
export function ListCaveat({list, choices}: EdgeProps): ReactNode {
  const {t} = useTranslation('submissions');
  return list.isCutOff ? (
    <Banner
      icon={CloudOff}
      fill="high"
      message={t(choices.scope.q ? 'search.deviceOnly' : 'list.deviceOnly')}
    />
  ) : (
    <Banner icon={Hourglass} message={t('search.indexing')} />
  );
}

/** Under the rows, or in their place. */
export function ListFoot(edge: EdgeProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {list, choices, isEmpty} = edge;
  if (list.hasMore || !(list.isKnown || showsDeviceOnly(edge)))
    return <ListEnd list={list} />;
  const {view, isFiltered, scope, searchEverywhere} = choices;
  return (
    <View className="gap-2.5">
      {isEmpty && <EmptyList choices={choices} isCutOff={list.isCutOff} />}
      {!isEmpty && searchEverywhere && (
        <Button
          fill="card"
          icon={Search}
          label={t('search.everywhere')}
          onPress={searchEverywhere}
        />
      )}
      {view === 'needsAction' && !isFiltered && !scope.q && <FiledLine />}
    </View>
  );
}
