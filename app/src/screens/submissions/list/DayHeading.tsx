import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Heading} from '../../../components/basics/Text';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {ShownRecord} from '../../../core/shownRecord';

function groupOf({status, submittedAt}: ShownRecord): string {
  return status === 'queued' ? status : dayjs(submittedAt).format('YYYY-MM-DD');
}

function GroupName({row}: {row: ShownRecord}): ReactNode {
  const {t} = useTranslation();
  const {day} = useTimeWords();
  return (
    <Heading variant="label" className="px-3 pb-2 pt-1">
      {row.status === 'queued' ? t('status.queued') : day(row.submittedAt)}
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
  return above && groupOf(above) === groupOf(row) ? null : (
    <GroupName row={row} />
  );
}
