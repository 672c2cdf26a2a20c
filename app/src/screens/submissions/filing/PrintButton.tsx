import {
  mediaKeysOf,
  type Organisation,
  type SubmissionDetail,
} from '@crewline/domain';
import Printer from 'lucide-react-native/icons/printer';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components/basics/Button';
import {showToast} from '../../../components/feedback/Toasts';
import {useDevice} from '../../../contexts/DeviceContext';
import type {Filing} from '../../../device/ports';
import {useOrganisation} from '../../../hooks/data/useOrganisation';
import {zonedTime} from '../../../lib/zonedTime';
import {ThemeProvider, ThemeScope} from '../../../themes/ThemeProvider';
import {PrintedPictures} from './PrintedPictures';
import {PrintedRecord} from './PrintedRecord';

interface PrintJobProps {
  filing: Filing;
  organisation: Organisation;
  record: SubmissionDetail;
  onDone(): void;
}

/** A filed record is whole, so it prints only once every picture has loaded. */
function PrintJob({
  filing,
  organisation,
  record,
  onDone,
}: PrintJobProps): ReactNode {
  const {t} = useTranslation('submissions');
  const [awaited, setAwaited] = useState(() =>
    mediaKeysOf(record.fields, record.answers),
  );
  const day = zonedTime(record.submittedAt, organisation.timeZone).format(
    'YYYY-MM-DD',
  );

  return (
    <filing.PrintSheet
      title={`${record.templateName} ${day} ${record.id.slice(0, 8)}`}
      ready={awaited.length === 0}
      onDone={onDone}>
      <ThemeProvider scheme="light">
        <ThemeScope>
          <PrintedRecord
            record={record}
            organisation={organisation}
            show={pictures => (
              <PrintedPictures
                {...pictures}
                smallCopies={record.smallCopies}
                onLoad={id =>
                  setAwaited(ids => ids.filter(other => other !== id))
                }
                onFail={() => {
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

/** Prints the record as the server holds it, so it waits for the history. */
export function PrintButton({
  record,
  round,
}: {
  record: SubmissionDetail | undefined;
  round: boolean;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const {filing} = useDevice();
  const organisation = useOrganisation().data;
  const [printing, setPrinting] = useState<SubmissionDetail>();
  if (!filing) return null;
  const button = {
    icon: Printer,
    label: t('filing.print'),
    disabled: !organisation || !record?.events.length,
    onPress: () => setPrinting(record),
  };

  return (
    <>
      {round ? (
        <IconButton {...button} />
      ) : (
        <Button fill="card" shape="small" {...button} />
      )}
      {printing && organisation && (
        <PrintJob
          filing={filing}
          organisation={organisation}
          record={printing}
          onDone={() => setPrinting(undefined)}
        />
      )}
    </>
  );
}
