import Search from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceDialog} from '../../../components/dialogs/ChoiceDialog';
import {Labelled} from '../../../components/inputs/Labelled';
import {SelectBox} from '../../../components/inputs/SelectField';
import type {OwnerLabel} from '../../../core/outbox/commands/task';
import {useTaskOwners} from '../../../hooks/data/useTaskOwners';
import {dotted} from '../../../lib/lists';

interface OwnerChoice {
  /** The people nearest to it come first. */
  unitId: string;
  owner: OwnerLabel | undefined;
  onChange(owner: OwnerLabel): void;
}

function OwnerChoices({
  unitId,
  owner,
  onChange,
  onDismiss,
}: OwnerChoice & {onDismiss(): void}): ReactNode {
  const {t} = useTranslation(['tasks', 'common']);
  const [search, setSearch] = useState('');
  const {owners, rest} = useTaskOwners(unitId, search);
  return (
    <ChoiceDialog
      title={t('fields.owner')}
      choices={owners.map(({id, name, role, unitName, email}) => ({
        value: id,
        label: name,
        detail: dotted(role && t(`common:role.${role}`), unitName, email),
      }))}
      chosen={owner?.id}
      onSearch={setSearch}
      caveat={rest === 'known' ? undefined : t(`fields.others.${rest}`)}
      onPress={id => {
        const chosen = owners.find(other => other.id === id);
        if (chosen) onChange({id: chosen.id, name: chosen.name});
      }}
      onDismiss={onDismiss}
    />
  );
}

/** Any active member, found by name. */
export function OwnerField({
  error,
  ...choice
}: OwnerChoice & {error: string | undefined}): ReactNode {
  const {t} = useTranslation('tasks');
  const [open, setOpen] = useState(false);
  const label = t('fields.owner');
  return (
    <Labelled label={label} error={error}>
      <SelectBox
        label={label}
        icon={Search}
        summary={choice.owner?.name ?? ''}
        placeholder={t('fields.findOwner')}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && <OwnerChoices {...choice} onDismiss={() => setOpen(false)} />}
    </Labelled>
  );
}
