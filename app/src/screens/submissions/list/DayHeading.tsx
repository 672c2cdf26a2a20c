import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Heading} from '../../../components/basics/Text';
import {useOrganisation} from '../../../hooks/data/useOrganisation';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownRecord} from '../../../core/shownRecord';
import {dotted} from '../../../lib/lists';
import {dayOf} from '../../../lib/zonedTime';
import {useListZone} from '../../../hooks/data/useListZone';

function GroupName({row}: {row: ShownRecord}): ReactNode {
  const {t} = useTranslation();
  const {day} = useTimeWords();
  const {zone, isElsewhere} = useListZone();
  return (
    <Heading variant="label" className="px-3 pb-2 pt-1">
      {row.status === 'queued'
        ? t('status.queued')
        : dotted(day(row.submittedAt, zone), isElsewhere && zone)}
    </Heading>
  );
}

/** Over the first row of each day, and over the queued reports. */
export function DayHeading({
  row,
  above,
}: {
  row: ShownRecord;
  above: ShownRecord | undefined;
}): ReactNode {
  const zone = useOrganisation().data?.timeZone;
  const groupOf = ({status, submittedAt}: ShownRecord): string =>
    status === 'queued' ? status : dayOf(submittedAt, zone);
  return above && groupOf(above) === groupOf(row) ? null : (
    <GroupName row={row} />
  );
}
