import type {SubmissionFilters} from '@crewline/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../contexts/DeviceContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {HandedOver} from '../../device/ports';

export function useExport(
  filters: SubmissionFilters,
): UseMutationResult<HandedOver, Error, void> {
  const {t} = useTranslation('submissions');
  const {api, now} = useWorkspace();
  const {download} = useDevice();
  return useMutation({
    async mutationFn() {
      const day = dayjs(now()).format('YYYY-MM-DD');
      const name = t('filing.fileName', {day});
      return (await api.getWorkbook(download, filters, name)).handOver();
    },
  });
}
