import type {SubmissionFilters} from '@crewline/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {Filing} from '../../device/ports';

export function useCsvExport(
  filters: SubmissionFilters,
): UseMutationResult<void, Error, Filing> {
  const {t} = useTranslation('submissions');
  const {api, now} = useWorkspace();
  return useMutation({
    mutationFn(filing) {
      const day = dayjs(now()).format('YYYY-MM-DD');
      return api.downloadCsv(filing, filters, t('filing.fileName', {day}));
    },
  });
}
