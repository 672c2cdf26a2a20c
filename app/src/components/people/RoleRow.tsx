import type {OrgChart, RoleAssignment} from '@crewline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shortTrail} from '../../lib/units';
import {Badge} from '../basics/Badge';
import {Icon} from '../basics/Icon';
import {ListRow} from '../layout/ListRow';

interface RoleRowProps {
  chart: OrgChart;
  held: RoleAssignment;
  onPress?(): void;
}

export function RoleRow({
  chart,
  held: {role, unitId},
  onPress,
}: RoleRowProps): ReactNode {
  const {t} = useTranslation();
  const unit =
    unitId === null
      ? {name: t('wholeOrganisation'), parentId: null}
      : chart.unit(unitId);
  if (!unit) return null;
  return (
    <ListRow
      title={unit.name}
      detail={unit.parentId ? shortTrail(chart, unit.parentId) : undefined}
      badge={<Badge fill="tint" label={t(`role.${role}`)} />}
      trailing={onPress && <Icon as={ChevronRight} />}
      onPress={onPress}
    />
  );
}
