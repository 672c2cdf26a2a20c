import type {SubmissionFilters} from '@crewline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../api/http/apiError';
import {Button, IconButton} from '../../../components/basics/Button';
import {Banner} from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/Toasts';
import {FieldError} from '../../../components/inputs/Labelled';
import {useExport} from '../../../hooks/data/useExport';
import {useErrorWords} from '../../../hooks/words/useErrorWords';

/** Saves every row that the filters match. Round beside a desk's title; on a narrow screen it sits with the filters. */
export function ExportButton({
  filters,
  round = false,
}: {
  filters: SubmissionFilters;
  round?: boolean;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const words = useErrorWords();
  const {mutate, isPending, error, data} = useExport(filters);
  const look = {icon: Download, label: t('filing.export')};
  const reasonOf = (failure: Error): string =>
    isRefusal(failure) && failure.fields.templateId === 'required'
      ? t('filing.tooWide')
      : words.error(failure);

  return round ? (
    <IconButton
      {...look}
      fill="card"
      tone="text"
      disabled={isPending}
      onPress={() =>
        mutate(undefined, {
          onSuccess: how => how === 'saved' && showToast(t('filing.exported')),
          onError: failure => showToast(reasonOf(failure), 'error'),
        })
      }
    />
  ) : (
    // A toast would lie under the dialog, and words below the button may be past its fold.
    <>
      <FieldError message={error ? reasonOf(error) : undefined} />
      {data === 'saved' && (
        <Banner fill="done" icon={CircleCheck} message={t('filing.exported')} />
      )}
      <Button
        {...look}
        fill="none"
        shape="small"
        busy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
