import type {SubmissionDetail} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/Toasts';
import {useDevice} from '../../../contexts/DeviceContext';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrganisation} from '../../../hooks/data/useOrganisation';
import type {Printable} from './PrintedRecord';
import {PrintJob} from './PrintJob';

export interface Printing {
  /** It prints the record as the server holds it, so it waits for the history. */
  isPossible: boolean;
  start(): void;
  /** Render this anywhere. */
  sheet: ReactNode;
}

/** The Print button, Ctrl+P and the browser's menu give the same pages. Undefined where nothing can print. */
export function usePrinting({
  data: record,
  dataUpdatedAt,
  isError,
  isFetching,
}: UseQueryResult<SubmissionDetail | undefined>): Printing | undefined {
  const {t} = useTranslation('submissions');
  const {filing} = useDevice();
  const {live, now} = useWorkspace();
  const organisation = useOrganisation().data;
  const [job, setJob] = useState<{
    printable?: Printable;
    opensDialog: boolean;
  }>();
  const known =
    organisation && record?.events.length ? {organisation, record} : undefined;

  function start(opensDialog: boolean): void {
    if (!known && opensDialog) return showToast(t('filing.notYet'), 'error');
    const printable = known && {
      ...known,
      // The cache goes by the device's clock, which may be wrong.
      knownAtMs: dataUpdatedAt + now() - Date.now(),
      mayBeOld: live.get() !== 'live' || isError || isFetching,
    };
    // Opening the dialog is heard as the menu too.
    setJob(
      begun => (opensDialog ? undefined : begun) ?? {printable, opensDialog},
    );
  }
  const onPrint = useEffectEvent(start);
  useEffect(() => filing?.onPrint(by => onPrint(by === 'shortcut')), [filing]);

  if (!filing) return undefined;
  const onDone = (): void => setJob(undefined);
  return {
    isPossible: known !== undefined,
    start: () => start(true),
    sheet: job?.printable ? (
      <PrintJob
        {...job.printable}
        filing={filing}
        opensDialog={job.opensDialog}
        onDone={onDone}
      />
    ) : (
      job && (
        <filing.PrintSheet title={t('title')} ready={false} onDone={onDone}>
          {t('filing.notYet')}
        </filing.PrintSheet>
      )
    ),
  };
}
