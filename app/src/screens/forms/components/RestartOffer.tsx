import {carryOver} from '@crewline/domain';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ignore} from '../../../api/store';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Icon} from '../../../components/basics/Icon';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {FormCopy} from '../../../core/outbox/storage/format';
import {ShareWords} from '../../../components/records/ShareWords';
import {useSpeaker} from '../../../hooks/words/useSpeaker';
import {answersAsText, answerWords} from '../../../lib/answerWords';
import {canFill} from '../../../lib/understood';
import {useFormUnits} from '../hooks/useFormUnits';
import {useReadInputs} from '../hooks/useReadInputs';

interface RestartProps {
  editor: DraftEditor;
  form: FormCopy;
  newer: FormCopy;
}

/** `isLost`: the server no longer has the draft's form, so `newer` may be an older version, or another form. */
export function RestartDialog({
  editor,
  form,
  newer,
  isLost = false,
  onCancel,
}: RestartProps & {isLost?: boolean; onCancel(): void}): ReactNode {
  const {t} = useTranslation('forms');
  const {now} = useWorkspace();
  const read = useReadInputs();
  const {inputs, unitId} = useWatchedPart(editor, ({draft}) => draft);
  const {units, usual} = useFormUnits(newer);
  const newUnit = units.some(({id}) => id === unitId) ? undefined : usual;
  const speaker = useSpeaker();
  const {carried, lost} = carryOver(
    {from: form.fields, to: newer.fields, inputs},
    read,
    now(),
  );
  const reworded = form.fields.flatMap(({key, label: from}) => {
    const to = newer.fields.find(field => field.key === key)?.label;
    return isLost && key in carried && to !== from ? {key, from, to} : [];
  });

  function restart(): void {
    if (newUnit) editor.setUnit(newUnit.id);
    // A save that fails shows on the form, and is tried again.
    editor.restartOn(newer, read).catch(ignore);
  }

  return (
    <ConfirmDialog
      title={
        isLost
          ? t('lostForm.title', {name: newer.name})
          : t('restart.title', {to: newer.version})
      }
      message={
        lost.length === 0
          ? t('restart.allCarry')
          : t('restart.lost', {count: lost.length})
      }
      confirmLabel={t(isLost ? 'lostForm.confirm' : 'restart.confirm')}
      cancelLabel={isLost ? undefined : t('restart.keep', {from: form.version})}
      onConfirm={restart}
      onCancel={onCancel}>
      {Boolean(form.sendToUnitId) &&
        form.sendToUnitId !== newer.sendToUnitId && (
          <Banner
            icon={Eye}
            fill="high"
            message={t(
              newer.sendToUnitId
                ? 'confidential.otherReaders'
                : 'confidential.noLonger',
            )}
          />
        )}
      {lost.map(field => (
        <View key={field.key} className="flex-row items-center gap-2">
          <Icon as={X} tone="error" size={18} />
          <View className="flex-1">
            <Text variant="label">{field.label}</Text>
            <Text selectable variant="detail" tone="soft">
              {answerWords(field, inputs[field.key], speaker)}
            </Text>
          </View>
        </View>
      ))}
      {lost.length > 0 && (
        <ShareWords text={answersAsText(lost, inputs, speaker)} />
      )}
      {reworded.map(({key, ...labels}) => (
        <Text key={key}>{t('lostForm.reworded', labels)}</Text>
      ))}
      {newUnit && <Text>{t('restart.newUnit', {name: newUnit.name})}</Text>}
    </ConfirmDialog>
  );
}

export function RestartOffer(props: RestartProps): ReactNode {
  const {t} = useTranslation('forms');
  const [asking, setAsking] = useState(false);
  const versions = {from: props.form.version, to: props.newer.version};
  if (!canFill(props.newer))
    return (
      <Banner icon={RefreshCw} message={t('restart.needsUpdate', versions)} />
    );
  return (
    <>
      <Banner
        icon={RefreshCw}
        message={t('restart.offer', versions)}
        action={{
          label: t('restart.action', versions),
          onPress: () => setAsking(true),
        }}
      />
      {asking && <RestartDialog {...props} onCancel={() => setAsking(false)} />}
    </>
  );
}
