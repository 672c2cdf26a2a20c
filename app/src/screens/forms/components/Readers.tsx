import {
  covers,
  isKnown,
  readersOf,
  READING_ROLES,
  ROLES,
  type Contact,
  type OrgChart,
  type RoleAssignment,
} from '@crewline/domain';
import Eye from 'lucide-react-native/icons/eye';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/people/Avatar';
import {Dialog} from '../../../components/dialogs/Dialog';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {dotted} from '../../../lib/lists';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';

/** A role that is newer than this app counts, so that nobody is promised more privacy than they have. */
function mayRead(
  chart: OrgChart,
  held: RoleAssignment,
  unitId: string,
): boolean {
  const roles = isKnown(ROLES, held.role) ? READING_ROLES : [held.role];
  return covers(chart, {roles: [held]}, unitId, roles);
}

interface ReaderProps {
  chart: OrgChart;
  reader: Contact;
  unitId: string;
}

function Reader({
  chart,
  reader: {name, roles},
  unitId,
}: ReaderProps): ReactNode {
  const {t} = useTranslation();
  const [nearestRole] = roles
    .filter(held => mayRead(chart, held, unitId))
    .map(held =>
      dotted(
        t(`role.${held.role}`),
        held.unitId ? chart.unit(held.unitId)?.name : t('wholeOrganisation'),
      ),
    );
  return (
    <ListRow
      title={name}
      detail={nearestRole}
      leading={<Avatar name={name} />}
    />
  );
}

/** Who will be able to read the report, nearest first. It needs no signal. */
export const Readers = memo(function Readers({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const chart = useOrgChart();
  const authorId = useSelf().id;
  const unitId = useWatchedPart(editor, ({draft}) => draft.unitId);
  const [open, setOpen] = useState(false);
  if (!chart?.unit(unitId)) return null;

  const readers = [
    ...readersOf(chart, {authorId, unitId, originUnitId: unitId}),
  ].filter(({id}) => id !== authorId);
  const possibleReaders = chart.people.filter(
    person =>
      person.id !== authorId &&
      !readers.includes(person) &&
      person.roles.some(held => mayRead(chart, held, unitId)),
  );

  function summary(): string {
    if (possibleReaders.length > 0) return t('readers.unsure');
    const [nearest, ...others] = readers;
    if (!nearest) return t('readers.nobody');
    return others.length === 0
      ? t('readers.only', {name: nearest.name})
      : t('readers.several', {name: nearest.name, count: others.length});
  }

  return (
    <>
      <Touchable
        className="min-h-12 flex-row items-center gap-2 rounded-2xl px-4"
        onPress={() => setOpen(true)}>
        <Icon as={Eye} tone="soft" size={18} />
        <Text variant="detail" tone="soft" className="flex-1">
          {summary()}
        </Text>
      </Touchable>
      {open && (
        <Dialog title={t('readers.title')} onDismiss={() => setOpen(false)}>
          <Text tone="soft">
            {t(
              possibleReaders.length > 0
                ? 'readers.unsureHint'
                : 'readers.hint',
            )}
          </Text>
          {[...readers, ...possibleReaders].map(reader => (
            <Reader key={reader.id} {...{chart, reader, unitId}} />
          ))}
        </Dialog>
      )}
    </>
  );
});
