import type {SubmissionFilters} from '@crewline/domain';
import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import {showToast} from '../../../components/feedback/Toasts';
import {useDevice} from '../../../contexts/DeviceContext';
import {useCsvExport} from '../../../hooks/data/useCsvExport';
import {useErrorWords} from '../../../hooks/words/useErrorWords';

/** Saves every row that the filters match. Round in a desk's toolbar; on a narrow screen it sits with the filters. */
export function ExportButton({
  filters,
  round = false,
}: {
  filters: SubmissionFilters;
  round?: boolean;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const {filing} = useDevice();
  const words = useErrorWords();
  const {mutate, isPending, error} = useCsvExport(filters);
  if (!filing) return null;
  const look = {icon: Download, label: t('filing.export')};

  return round ? (
    <IconButton
      {...look}
      fill="card"
      tone="text"
      disabled={isPending}
      onPress={() =>
        mutate(filing, {
          onSuccess: () => showToast(t('filing.exported')),
          onError: failure => showToast(words.error(failure), 'error'),
        })
      }
    />
  ) : (
    <>
      <Button
        {...look}
        fill="none"
        shape="small"
        busy={isPending}
        onPress={() => mutate(filing)}
      />
      <FieldError message={error ? words.error(error) : undefined} />
    </>
  );
}
