import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {formatCount} from '../../../components/basics/Badge';
import {IconButton} from '../../../components/basics/Button';
import {Chip, Chips} from '../../../components/basics/Chip';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useFormNames} from '../../../hooks/data/useFormNames';
import {useRecordCounts} from '../../../hooks/data/useSubmissions';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {ListSearch} from './ListSearch';
import type {ListChoices} from './useListChoices';

const VIEWS = ['needsAction', 'open', 'all'] as const;
/** The search row's width over its height, so that large text counts as less room. */
const ROOMY_RATIO = 6.4;

function ViewChips({view, setView}: ListChoices): ReactNode {
  const {t} = useTranslation('submissions');
  const count = useRecordCounts().data?.count;
  return (
    <Chips
      on="gradient"
      className="flex-nowrap"
      label={t('list.views')}
      values={VIEWS}
      labelOf={name =>
        name === 'needsAction' && count
          ? `${t('list.needsAction')} ${formatCount(count)}`
          : t(`list.${name}`)
      }
      chosen={view}
      onPress={setView}
    />
  );
}

function FilterSummary({filters, setFilters}: ListChoices): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const {date} = useTimeWords();
  const chart = useOrgChart();
  const formNames = useFormNames();
  const {status, stage, priority, templateId, unitId, from, to} = filters;
  const nameOf = (id: string): string =>
    chart?.unit(id)?.name ?? t('filter.oneUnit');
  const range = dotted(
    from && `${t('filter.from')} ${date(from)}`,
    to && `${t('filter.to')} ${date(to)}`,
  );
  return (
    <Banner
      icon={SlidersHorizontal}
      message={dotted(
        filters.counted && t(`filter.counted.${filters.counted}`),
        filters.filed && t(`filter.filed.${filters.filed}`),
        filters.serious && t(`filter.serious.${filters.serious}`),
        stage && t(`filter.stage.${stage}`),
        status && t(`common:status.${status}`),
        priority && t(`common:priority.${priority}`),
        templateId && (formNames.get(templateId) ?? t('filter.oneForm')),
        unitId && nameOf(unitId),
        filters.originUnitId &&
          t('filter.origin', {unit: nameOf(filters.originUnitId)}),
        from && from === to ? date(from) : range,
      )}
      action={{label: t('common:actions.clear'), onPress: () => setFilters({})}}
    />
  );
}

interface ListToolbarProps {
  choices: ListChoices;
  /** Set while rows can be selected. */
  onSelect?(): void;
}

export function ListToolbar({choices, onSelect}: ListToolbarProps): ReactNode {
  const {t} = useTranslation('submissions');
  const [roomy, setRoomy] = useState(true);
  const {view, onlyMine} = choices;
  // With little room the views fill their row, and the search box has some to spare.
  const select = onSelect && (
    <IconButton
      icon={ListChecks}
      fill="card"
      tone="action"
      label={t('bulk.start')}
      onPress={onSelect}
    />
  );
  return (
    <>
      <View
        className="flex-row items-center gap-2"
        onLayout={({nativeEvent: {layout}}) =>
          setRoomy(layout.width >= layout.height * ROOMY_RATIO)
        }>
        <View className="flex-1">
          <ListSearch choices={choices} roomy={roomy} />
        </View>
        {!roomy && select}
      </View>
      {/* Always one line, so a changing count never pushes the list down. */}
      <View className="flex-row items-center gap-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="flex-1 rounded-3xl">
          {view ? (
            <ViewChips {...choices} />
          ) : (
            <Text className="px-3">{t('list.own')}</Text>
          )}
        </ScrollView>
        {roomy && select}
      </View>
      {view === 'open' && (
        <Chip
          role="checkbox"
          on="gradient"
          className="self-start"
          icon={onlyMine ? SquareCheck : Square}
          label={t('list.mine')}
          selected={onlyMine}
          onPress={() => choices.setOnlyMine(!onlyMine)}
        />
      )}
      {choices.isFiltered && <FilterSummary {...choices} />}
    </>
  );
}
