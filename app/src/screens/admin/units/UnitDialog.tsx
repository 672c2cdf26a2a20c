import {
  administers,
  newUnitSchema,
  placementProblem,
  type NewUnit,
  type OrgChart,
  type Unit,
} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {RepeatedName} from '../../../components/feedback/RepeatedName';
import {SelectField} from '../../../components/inputs/SelectField';
import {TextField} from '../../../components/inputs/TextField';
import {showToast} from '../../../components/feedback/Toasts';
import {useSelf, useUnitChanges} from '../../../hooks/data/useOrganisation';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useSave} from '../../../hooks/ui/useSave';
import {ConfidentialReach} from '../components/ConfidentialReach';
import {usePlaceChoices} from '../components/usePlaceChoices';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';
import {FormsLost} from './FormsLost';

interface UnitDialogProps {
  chart: OrgChart;
  /** Without an id, a new one. */
  unit: NewUnit;
  onSaved?(unit: Unit): void;
  onClose(): void;
}

export function UnitDialog({
  chart,
  unit,
  onSaved,
  onClose,
}: UnitDialogProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const words = useErrorWords();
  const self = useSelf();
  const units = useUnitChanges();
  const parents = usePlaceChoices(chart, t('unit.top'));
  const [{id, ...opened}] = useState(unit);
  const [name, setName] = useUnsavedState(`name/${id}`, unit.name);
  const [parentId, setParentId] = useState(unit.parentId);
  const moved = parentId !== opened.parentId;
  const misplaced =
    (!id || moved) && placementProblem(chart, id ?? null, parentId);

  const [newId] = useUnsavedState('id', () => uuid());
  const neighbours = chart
    .childrenOf(parentId)
    .filter(other => !other.archived && other.id !== (id ?? newId));

  async function add(values: NewUnit): Promise<Unit> {
    // After a lost reply, this gives the unit as it was first sent.
    const added = await units.add({...values, id: newId});
    return added.name === values.name && added.parentId === values.parentId
      ? added
      : units.change(newId, values);
  }

  const save = useSave({
    schema: newUnitSchema,
    // Only what was edited goes, so another admin's rename or move stands.
    send: values =>
      id
        ? units.change(id, {
            name: name === opened.name ? undefined : values.name,
            parentId: moved ? parentId : undefined,
          })
        : add(values),
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
      showToast(t(id ? 'unit.saved' : 'unit.added', {name: saved.name}));
    },
  });
  const submit = (): void => save.submit({name, parentId});

  return (
    <ConfirmDialog
      title={t(id ? 'unit.edit' : 'units.add')}
      confirmLabel={t('common:actions.save')}
      busy={save.busy}
      error={save.errorBeyond('name', 'parentId')}
      onConfirm={submit}
      onCancel={onClose}>
      <TextField
        autoFocus
        label={t('unit.name')}
        error={save.problemAt('name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <RepeatedName
        name={name}
        others={neighbours}
        message={t('unit.repeatedName')}
      />
      {administers(chart, self, opened.parentId) && (
        <SelectField
          label={t('unit.parent')}
          hint={t(id && moved ? 'unit.moveHint' : 'unit.parentHint')}
          error={
            misplaced ? words.problem(misplaced) : save.problemAt('parentId')
          }
          choices={parents}
          chosen={parentId}
          placeholder={parentId ? chart.unit(parentId)?.name : undefined}
          onPress={chosen => {
            setParentId(chosen);
            save.reset();
          }}
        />
      )}
      {id !== undefined && moved && !misplaced && (
        <>
          <ConfidentialReach unit={{id, parentId}} />
          <FormsLost chart={chart} unitId={id} parentId={parentId} />
        </>
      )}
    </ConfirmDialog>
  );
}
