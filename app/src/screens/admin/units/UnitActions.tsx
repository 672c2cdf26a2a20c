import {administers, type OrgChart, type Unit} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {IconDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useSelf, useUnitChanges} from '../../../hooks/data/useOrganisation';
import {ConfidentialReach} from '../components/ConfidentialReach';
import {FormsLost} from './FormsLost';
import {UnitDialog} from './UnitDialog';

export function UnitActions({
  chart,
  unit,
}: {
  chart: OrgChart;
  unit: Unit;
}): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const self = useSelf();
  const {change} = useUnitChanges();
  const [dialog, setDialog] = useState<
    'add' | 'edit' | 'archive' | 'restore'
  >();
  const close = (): void => setDialog(undefined);
  const {id, name, parentId, archived} = unit;
  const childCount = chart
    .childrenOf(id)
    .filter(child => !child.archived).length;
  const shelving = archived ? 'restore' : 'archive';
  const underArchived = parentId !== null && chart.unit(parentId)?.archived;
  const obstacle =
    childCount > 0
      ? t('common:problems.has_live_children')
      : underArchived
        ? t('unit.restoreParentFirst')
        : undefined;

  return (
    <Card>
      {!archived && (
        <ListRow
          leading={<IconDisc as={Plus} />}
          title={t('unit.addUnder')}
          detail={
            childCount > 0 ? t('unit.children', {count: childCount}) : undefined
          }
          onPress={() => setDialog('add')}
        />
      )}
      <ListRow
        leading={<IconDisc as={Pencil} />}
        title={t(
          administers(chart, self, parentId)
            ? 'unit.renameOrMove'
            : 'unit.rename',
        )}
        onPress={() => setDialog('edit')}
      />
      <ListRow
        leading={
          <IconDisc
            as={archived ? ArchiveRestore : Archive}
            fill={obstacle ? 'low' : 'tint'}
          />
        }
        title={t(`unit.${shelving}.confirm`)}
        detail={obstacle}
        onPress={obstacle ? undefined : () => setDialog(shelving)}
      />
      {dialog === 'add' && (
        <UnitDialog
          chart={chart}
          unit={{name: '', parentId: id}}
          onClose={close}
        />
      )}
      {dialog === 'edit' && (
        <UnitDialog chart={chart} unit={unit} onClose={close} />
      )}
      {(dialog === 'archive' || dialog === 'restore') && (
        <ChangeDialog
          words={t(`unit.${dialog}`, {name, returnObjects: true})}
          destructive={dialog === 'archive'}
          make={() => change(id, {archived: dialog === 'archive'})}
          onClose={close}>
          {dialog === 'archive' && (
            <>
              <ConfidentialReach unit={{id, archived: true}} />
              <FormsLost archived chart={chart} unitId={id} />
            </>
          )}
        </ChangeDialog>
      )}
    </Card>
  );
}
