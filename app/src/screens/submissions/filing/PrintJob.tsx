import {mediaKeysOf} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/Toasts';
import type {Filing} from '../../../device/ports';
import {dayOf} from '../../../lib/zonedTime';
import {ThemeProvider, ThemeScope} from '../../../themes/ThemeProvider';
import {photoKeysOfTask} from '../../tasks/PrintedTasks';
import {PrintedPictures} from './PrintedPictures';
import {PrintedRecord, type Printable} from './PrintedRecord';

interface PrintJobProps extends Printable {
  filing: Filing;
  /** False when the browser is printing already. */
  opensDialog: boolean;
  onDone(): void;
}

/** A filed record is whole, so it prints only once every picture has loaded. */
export function PrintJob({
  filing,
  opensDialog,
  onDone,
  ...printable
}: PrintJobProps): ReactNode {
  const {t} = useTranslation('submissions');
  const {record, organisation} = printable;
  const {tasks = []} = record;
  const [awaited, setAwaited] = useState(() => [
    ...mediaKeysOf(record.fields, record.answers),
    ...tasks.flatMap(photoKeysOfTask),
  ]);
  const day = dayOf(record.submittedAt, organisation.timeZone);

  return (
    <filing.PrintSheet
      title={`${record.templateName} ${day} ${record.number ?? record.id.slice(0, 8)}`}
      ready={opensDialog && awaited.length === 0}
      onDone={onDone}>
      <ThemeProvider scheme="light">
        <ThemeScope>
          <PrintedRecord
            {...printable}
            show={pictures => (
              <PrintedPictures
                {...pictures}
                smallCopies={[record, ...tasks].flatMap(
                  ({smallCopies}) => smallCopies,
                )}
                onLoad={id =>
                  setAwaited(ids => ids.filter(other => other !== id))
                }
                onFail={() => {
                  if (!opensDialog) return;
                  showToast(t('filing.pictureMissing'), 'error');
                  onDone();
                }}
              />
            )}
          />
        </ThemeScope>
      </ThemeProvider>
    </filing.PrintSheet>
  );
}
