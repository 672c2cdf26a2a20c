import type {OrgChart, Template} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/basics/Badge';
import {ListRow} from '../../../components/layout/ListRow';
import {RowDisc} from '../../../components/basics/Icon';
import {drawingOf} from '../../../components/records/FormIcon';
import {dotted} from '../../../lib/lists';

const STATE_FILLS = {
  draft: 'medium',
  published: 'done',
  archived: 'low',
} as const;
const MOST_UNITS_NAMED = 2;

interface FormRowProps {
  chart: OrgChart;
  form: Template;
  onPress(): void;
}

export function FormRow({chart, form, onPress}: FormRowProps): ReactNode {
  const {t} = useTranslation('builder');
  const {status, version, unitIds} = form;
  const units =
    unitIds.length > MOST_UNITS_NAMED
      ? t('list.units', {count: unitIds.length})
      : unitIds.map(id => chart.unit(id)?.name).join(', ');
  return (
    <ListRow
      leading={<RowDisc as={drawingOf(form.icon)} />}
      title={form.name}
      detail={dotted(
        t('list.questions', {count: form.fields.length}),
        units,
        form.unpublished && t('state.unpublished'),
      )}
      badge={
        <Badge
          label={t(`state.${status}`, {version})}
          fill={STATE_FILLS[status] ?? 'low'}
        />
      }
      onPress={onPress}
    />
  );
}
