import {
  createOrgChart,
  reachChange,
  type Contact,
  type Unit,
} from '@crewline/domain';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {useKnownForms} from '../../../hooks/data/useFormNames';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useNames} from './useNames';

/** Each as the change would leave it. */
interface Change {
  unit?: Pick<Unit, 'id'> & Partial<Unit>;
  people?: Contact[];
}

/** Who would come to read or get confidential reports. It goes by the forms, so it never tells whether there are any. */
export function useReachWarnings({unit, people = []}: Change): string[] {
  const {t} = useTranslation('admin');
  const namesOf = useNames();
  const forms = useKnownForms().filter(
    ({sendToUnitId, everSentTo}) => sendToUnitId ?? everSentTo,
  );
  const before = useOrgChart();
  if (!before || forms.length === 0) return [];

  const changedIds = new Set(people.map(({id}) => id));
  const after = createOrgChart(
    before.units.map(one => (one.id === unit?.id ? {...one, ...unit} : one)),
    [...before.people.filter(({id}) => !changedIds.has(id)), ...people],
  );
  return before.units.flatMap(({id, name}) => {
    const sent = forms.filter(
      form => form.sendToUnitId === id || form.everSentTo?.includes(id),
    );
    if (sent.length === 0) return [];
    const {newReaders, fallTo} = reachChange(before, after, id);
    const say = (what: 'opens' | 'falls', who: Contact[] | null): string[] =>
      who?.length
        ? [
            t(`confidential.${what}`, {
              count: who.length,
              people: namesOf(who),
              unit: name,
              forms: namesOf(sent),
            }),
          ]
        : [];
    return [...say('opens', newReaders), ...say('falls', fallTo)];
  });
}

export function ConfidentialReach(change: Change): ReactNode {
  return useReachWarnings(change).map(message => (
    <Banner
      key={message}
      fill="high"
      icon={LockKeyholeOpen}
      message={message}
    />
  ));
}
