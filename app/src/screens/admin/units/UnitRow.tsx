import type {OrgChart} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {IconButton} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {dotted} from '../../../lib/lists';
import {useIsDesk} from '../../../themes/useIsDesk';
import type {TreeRow} from './treeRows';

const INDENT_PX = 18;
const PHONE_INDENTS = 3;

interface UnitRowProps {
  chart: OrgChart;
  row: TreeRow;
  leaderless: boolean;
  onToggle(): void;
}

export function UnitRow({
  chart,
  row,
  leaderless,
  onToggle,
}: UnitRowProps): ReactNode {
  const {t} = useTranslation('admin');
  const navigation = useNavigation();
  const {id, name, parentId, archived, depth, open} = row;
  const count = chart.holders(id).length;
  const indents = useIsDesk() ? depth : Math.min(depth, PHONE_INDENTS);
  // Words say where it sits when its indent cannot.
  const parent =
    parentId !== null && (depth === 0 || indents < depth)
      ? chart.unit(parentId)
      : undefined;

  return (
    <View
      className="flex-row items-center gap-2"
      style={{marginLeft: indents * INDENT_PX}}>
      {open === null ? (
        <View className="size-12 items-center justify-center">
          <View className="size-2 rounded-full bg-soft" />
        </View>
      ) : (
        <IconButton
          icon={open ? ChevronDown : ChevronRight}
          label={t('units.branch', {name})}
          aria-expanded={open}
          onPress={onToggle}
        />
      )}
      <ListRow
        className="flex-1"
        title={name}
        detail={dotted(
          parent && t('units.under', {name: parent.name}),
          count > 0 && t('members.count', {count}),
        )}
        badge={
          archived ? (
            <Badge fill="low" label={t('units.archived')} />
          ) : (
            leaderless && (
              <Badge
                fill="high"
                icon={TriangleAlert}
                label={t('units.noLeader')}
              />
            )
          )
        }
        trailing={<Icon as={EllipsisVertical} tone="soft" size={18} />}
        onPress={() => navigation.navigate('Unit', {id})}
      />
    </View>
  );
}
