import {PRIORITIES, SHOWN_STATUSES} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ChipGroup} from '../../../components/basics/Chip';
import {Dialog} from '../../../components/dialogs/Dialog';
import {FilterFields} from '../../../components/records/FilterFields';
import {ExportButton} from '../filing/ExportButton';
import {useIsWideDesk} from '../useIsWideDesk';
import type {Filters, ListChoices} from './useListChoices';

const STAGES = ['waiting', 'unresolved'] as const;

export function FilterDialog({
  choices,
  onDismiss,
}: {
  choices: ListChoices;
  onDismiss(): void;
}): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const isWideDesk = useIsWideDesk();
  const [filters, setFilters] = useState(choices.filters);
  const change = (part: Filters): void => setFilters({...filters, ...part});
  const {from, to} = filters;
  const standing = filters.status ?? filters.stage;
  const urgency = filters.serious === 'true' ? 'serious' : filters.priority;
  const backwards = Boolean(from && to && from > to);

  function apply(chosen: Filters): void {
    choices.setFilters(chosen);
    onDismiss();
  }

  return (
    <Dialog
      title={t('filter.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            fill="tint"
            className="grow"
            label={t('filter.clear')}
            onPress={() => apply({})}
          />
          <Button
            className="grow"
            label={t('filter.apply')}
            disabled={backwards}
            onPress={() => apply(filters)}
          />
        </>
      }>
      <ChipGroup
        label={t('facts.status')}
        values={[...STAGES, ...SHOWN_STATUSES]}
        labelOf={value =>
          value === 'waiting' || value === 'unresolved'
            ? t(`filter.stage.${value}`)
            : t(`common:status.${value}`)
        }
        chosen={standing}
        onPress={value => {
          const isNew = (one: string): boolean =>
            one === value && one !== standing;
          change({
            stage: STAGES.find(isNew),
            status: SHOWN_STATUSES.find(isNew),
          });
        }}
      />
      <ChipGroup
        label={t('facts.priority')}
        values={[...PRIORITIES, 'serious' as const]}
        labelOf={value =>
          value === 'serious'
            ? t('filter.serious.true')
            : t(`common:priority.${value}`)
        }
        chosen={urgency}
        onPress={value => {
          const isNew = (one: string): boolean =>
            one === value && one !== urgency;
          change({
            priority: PRIORITIES.find(isNew),
            serious: isNew('serious') ? 'true' : undefined,
          });
        }}
      />
      <FilterFields
        filters={{...filters, unitId: filters.originUnitId ?? filters.unitId}}
        unset={{from: t('filter.anyDay'), to: t('filter.anyDay')}}
        errors={{to: backwards ? t('filter.backwards') : undefined}}
        onChange={part =>
          change('unitId' in part ? {...part, originUnitId: undefined} : part)
        }
      />
      {!isWideDesk && !backwards && (
        <ExportButton filters={{...choices.scope, ...filters}} />
      )}
    </Dialog>
  );
}
