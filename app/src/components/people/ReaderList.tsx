import {
  readersOf,
  type Contact,
  type OrgChart,
  type RecordPlace,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../lib/lists';
import {mayRead} from '../../lib/understood';
import {ListRow} from '../layout/ListRow';
import {Avatar} from './Avatar';

/** Its readers besides its author, nearest first. Nobody is promised more privacy than they have, so a newer role is `possible`. */
export function otherReaders(
  chart: OrgChart,
  report: RecordPlace,
): {certain: Contact[]; possible: Contact[]} {
  const readers = readersOf(chart, report);
  const isOther = ({id}: Contact): boolean => id !== report.authorId;
  return {
    certain: [...readers].filter(isOther),
    possible: chart.people
      .filter(isOther)
      .filter(person => !readers.has(person) && mayRead(chart, person, report)),
  };
}

/** Each of them, with the role that lets them read it. */
export function ReaderList({
  chart,
  report,
}: {
  chart: OrgChart;
  report: RecordPlace;
}): ReactNode {
  const {t} = useTranslation();
  const {certain, possible} = otherReaders(chart, report);
  return [...certain, ...possible].map(({id, name, roles}) => {
    const [reason] = roles
      .filter(held => mayRead(chart, {id, roles: [held]}, report))
      .map(({role, unitId}) =>
        dotted(
          t(`role.${role}`),
          unitId ? chart.unit(unitId)?.name : t('wholeOrganisation'),
        ),
      );
    return (
      <ListRow
        key={id}
        title={name}
        detail={reason}
        leading={<Avatar name={name} />}
      />
    );
  });
}
