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
import {isReport, type QueuedReport} from '../../../core/outbox/commands';
import {canGoWithoutImages} from '../../../core/outbox/repairs';
import {useOpenSubject} from '../useOpenSubject';
import {useReportText} from '../useReportText';
import {Reason, type StuckItem} from './Reason';

function ShareReport({report}: {report: QueuedReport}): ReactNode {
  const {name} = useWorkspace().membership;
  return <ShareWords text={useReportText(report, name)} />;
}

interface RepairsProps extends StuckItem {
  /** Its record or task is on screen already. */
  isBesideSubject?: boolean;
}

export function Repairs({
  item,
  attention,
  isBesideSubject = false,
}: RepairsProps): ReactNode {
  const {t} = useTranslation(['outbox', 'common']);
  const navigation = useNavigation();
  const openSubject = useOpenSubject(item);
  const repairs = useRepairs(item.id);
  const [discarding, setDiscarding] = useState(false);
  const report = isReport(item) ? item : undefined;
  const sparing = canGoWithoutImages(item);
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
        {attention.details.actedFirst && !isBesideSubject && (
          <Button {...button} label={t('repair.see')} onPress={openSubject} />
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
