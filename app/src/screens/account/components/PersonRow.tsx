import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/layout/ListRow';
import {Avatar} from '../../../components/people/Avatar';
import {useDevice} from '../../../contexts/DeviceContext';
import {useSession} from '../../../contexts/SessionContext';
import {countUnsentReports} from '../../../core/outbox/storage/owners';
import type {ListedPerson} from '../../../core/people/session';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {dotted} from '../../../lib/lists';

interface PersonRowProps {
  person: ListedPerson;
  hasNamesake: boolean;
  onPress(): void;
}

/** A name on a locked device, with what is unsent under it. */
export function PersonRow({
  person,
  hasNamesake,
  onPress,
}: PersonRowProps): ReactNode {
  const {signInId, name, email, needsSignIn} = person;
  const {t} = useTranslation(['account', 'outbox']);
  const {storage} = useDevice();
  const {outboxes} = useSession();
  const unsent = useWatchedPart(outboxes, all => {
    const reports = all.get(signInId)?.flatMap(one => one.get().reports) ?? [];
    const refused = reports.filter(({item}) => item.attention).length;
    const waiting = reports.length - refused;
    return dotted(
      waiting > 0 && t('people.waiting', {count: waiting}),
      refused > 0 && t('people.refused', {count: refused}),
    );
  });
  const hasEnded = useWatchedPart(outboxes, all => !all.has(signInId));
  const {data: held} = useQuery({
    queryKey: ['held reports', signInId],
    queryFn: () => countUnsentReports(storage, person),
    enabled: hasEnded,
  });
  const signInAgain = held
    ? t('outbox:held', {count: held})
    : t('people.signInAgain');

  return (
    <ListRow
      className="py-1"
      leading={<Avatar name={name} />}
      title={name}
      detail={dotted(hasNamesake && email, needsSignIn && signInAgain, unsent)}
      onPress={onPress}
    />
  );
}
