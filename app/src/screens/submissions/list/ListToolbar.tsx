import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatCount} from '../../../components/Badge';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {useOrgChart} from '../../../hooks/organisation';
import {useNeedsActionCount} from '../../../hooks/submissions';
import {useTimeWords} from '../../../hooks/useTimeWords';
import {dotted} from '../../../lib/lists';
import {useIsDesk} from '../../../themes/useIsDesk';
import {ExportButton} from '../filing/ExportButton';
import {FilterDialog} from './FilterDialog';
import type {ListChoices} from './useListChoices';
import {useFormNames} from '../../../hooks/shownRecords';

function ViewChips({view, setView}: ListChoices): ReactNode {
  const {t} = useTranslation('submissions');
  const count = useNeedsActionCount().data;
  return (
    <View
      role="radiogroup"
      aria-label={t('list.views')}
      className="max-w-full grow flex-row flex-wrap gap-2">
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
    <Notice
      icon={SlidersHorizontal}
      message={dotted(
        status && t(`common:status.${status}`),
        priority && t(`common:priority.${priority}`),
        templateId && formNames.get(templateId),
        unitId && chart?.unit(unitId)?.name,
        from && `${t('filter.from')} ${date(from)}`,
        to && `${t('filter.to')} ${date(to)}`,
      )}
      action={{label: t('common:actions.clear'), onPress: () => setFilters({})}}
    />
  );
}

export function ListToolbar({choices}: {choices: ListChoices}): ReactNode {
  const {t} = useTranslation('submissions');
  const isDesk = useIsDesk();
  const [filtering, setFiltering] = useState(false);
  return (
    <>
      <View className="flex-row flex-wrap justify-end gap-2">
        {choices.view !== undefined && <ViewChips {...choices} />}
        <View className="flex-row items-center gap-2">
          {isDesk && (
            <ExportButton
              round
              filters={{...choices.scope, ...choices.filters}}
            />
          )}
          <Chip
            on="gradient"
            icon={SlidersHorizontal}
            label={t('filter.title')}
            selected={choices.isFiltered}
            onPress={() => setFiltering(true)}
          />
        </View>
      </View>
      {choices.isFiltered && <FilterSummary {...choices} />}
      {filtering && (
        <FilterDialog choices={choices} onDismiss={() => setFiltering(false)} />
      )}
    </>
  );
}
