import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {formatCount} from '../../../components/basics/Badge';
import {IconButton} from '../../../components/basics/Button';
import {Chip} from '../../../components/basics/Chip';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useFormNames} from '../../../hooks/data/useFormNames';
import {useNeedsActionCount} from '../../../hooks/data/useSubmissions';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {ExportButton} from '../filing/ExportButton';
import {useIsWideDesk} from '../useIsWideDesk';
import {FilterDialog} from './FilterDialog';
import type {ListChoices} from './useListChoices';

/** The toolbar's width over its height, so that large text counts as less room. */
const ROOM_FOR_FILTER_WORD = 7.25;

function ViewChips({view, setView}: ListChoices): ReactNode {
  const {t} = useTranslation('submissions');
  const count = useNeedsActionCount().data;
  return (
    <View
      role="radiogroup"
      aria-label={t('list.views')}
      className="flex-row gap-2">
      <Chip
        role="radio"
        on="gradient"
        label={
          count
            ? `${t('list.needsAction')} ${formatCount(count)}`
            : t('list.needsAction')
        }
        selected={view === 'needsAction'}
        onPress={() => setView('needsAction')}
      />
      <Chip
        role="radio"
        on="gradient"
        label={t('list.all')}
        selected={view === 'all'}
        onPress={() => setView('all')}
      />
    </View>
  );
}

function FilterSummary({filters, setFilters}: ListChoices): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const {date} = useTimeWords();
  const chart = useOrgChart();
  const formNames = useFormNames();
  const {status, priority, templateId, unitId, from, to} = filters;
  return (
    <Banner
      icon={SlidersHorizontal}
      message={dotted(
        status && t(`common:status.${status}`),
        priority && t(`common:priority.${priority}`),
        templateId && (formNames.get(templateId) ?? t('filter.oneForm')),
        unitId && (chart?.unit(unitId)?.name ?? t('filter.oneUnit')),
        from && `${t('filter.from')} ${date(from)}`,
        to && `${t('filter.to')} ${date(to)}`,
      )}
      action={{label: t('common:actions.clear'), onPress: () => setFilters({})}}
    />
  );
}

/** Always one line, so a changing count never pushes the list down. */
export function ListToolbar({choices}: {choices: ListChoices}): ReactNode {
  const {t} = useTranslation('submissions');
  const isWideDesk = useIsWideDesk();
  const [roomy, setRoomy] = useState(true);
  const [filtering, setFiltering] = useState(false);
  const filter = {
    icon: SlidersHorizontal,
    label: t('filter.title'),
    onPress: () => setFiltering(true),
  };
  return (
    <>
      <View
        className="flex-row items-center gap-2"
        onLayout={({nativeEvent: {layout}}) =>
          setRoomy(layout.width >= layout.height * ROOM_FOR_FILTER_WORD)
        }>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="flex-1 rounded-3xl">
          {choices.view ? (
            <ViewChips {...choices} />
          ) : (
            <Text className="px-3">{t('list.own')}</Text>
          )}
        </ScrollView>
        {isWideDesk && (
          <ExportButton
            round
            filters={{...choices.scope, ...choices.filters}}
          />
        )}
        {roomy || !choices.view ? (
          <Chip on="gradient" {...filter} />
        ) : (
          <IconButton fill="card" tone="text" {...filter} />
        )}
      </View>
      {choices.isFiltered && <FilterSummary {...choices} />}
      {filtering && (
        <FilterDialog choices={choices} onDismiss={() => setFiltering(false)} />
      )}
    </>
  );
}
