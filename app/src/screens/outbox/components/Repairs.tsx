import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {FieldError} from '../../../components/inputs/Labelled';
import {ShareWords} from '../../../components/records/ShareWords';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {isWorthRetrying} from '../isWorthRetrying';
import {useRepairs} from '../../../hooks/data/useOutbox';
import {
  isReport,
  summaryOf,
  type QueuedReport,
} from '../../../core/outbox/commands';
import {canGoWithoutImages} from '../../../core/outbox/repairs';
import {useReportText} from '../useReportText';
import {Reason, type StuckItem} from './Reason';

function ShareReport({report}: {report: QueuedReport}): ReactNode {
  const {name} = useWorkspace().membership;
  return <ShareWords text={useReportText(report, name)} />;
}

export function Repairs({item, attention}: StuckItem): ReactNode {
  const {t} = useTranslation(['outbox', 'common']);
  const navigation = useNavigation();
  const repairs = useRepairs(item.id);
  const [discarding, setDiscarding] = useState(false);
  const report = isReport(item) ? item : undefined;
  const sparing = report !== undefined && canGoWithoutImages(report);
  const subject = report ? 'report' : 'response';
  const button = {
    shape: 'small',
    className: 'grow',
    disabled: repairs.busy,
  } as const;

  return (
    <>
      <Reason item={item} attention={attention} />
      {sparing && (
        <Button
          {...button}
          label={t('repair.sendWithout', {count: attention.fileIds.length})}
          onPress={repairs.sendWithoutImages}
        />
      )}
      {report && (
        <Button
          {...button}
          fill={sparing ? 'tint' : 'action'}
          label={t('repair.reopen')}
          onPress={() =>
            repairs.reopenAsDraft(draftId =>
              navigation.navigate('FillForm', {
                templateId: report.form.id,
                draftId,
              }),
            )
          }
        />
      )}
      {report && !sparing && <ShareReport report={report} />}
      <View className="flex-row flex-wrap gap-2">
        {attention.details.actedFirst && (
          <Button
            {...button}
            label={t('repair.see')}
            onPress={() =>
              navigation.navigate('Submission', {id: summaryOf(item).record.id})
            }
          />
        )}
        {isWorthRetrying(attention) && (
          <Button
            {...button}
            fill="tint"
            label={t('common:actions.retry')}
            onPress={repairs.retry}
          />
        )}
        <Button
          {...button}
          fill="page"
          tone="error"
          label={t('repair.discard')}
          onPress={() => setDiscarding(true)}
        />
      </View>
      <FieldError message={repairs.error} />
      {discarding && (
        <DiscardDialog
          title={t(`discard.${subject}.title`)}
          message={t(
            attention.details.noteAdded
              ? 'discard.noteStays'
              : `discard.${subject}.message`,
          )}
          done={t('discard.done')}
          discard={repairs.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
