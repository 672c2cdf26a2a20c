import {useNavigation} from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {DamagedRow} from '../../../components/feedback/DamagedRow';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {RowDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {ListRow} from '../../../components/layout/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {useFormIcon} from '../../../components/records/FormIcon';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useDrafts} from '../../../hooks/data/useDrafts';
import {useConfidentialUnitId} from '../../../hooks/data/useTemplates';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {gistOf} from '../../../lib/gist';
import {dotted} from '../../../lib/lists';
import {readDraft} from '../../../core/outbox/drafts/readDraft';
import type {Draft} from '../../../core/outbox/storage/format';
import {useReadInputs} from '../../forms/hooks/useReadInputs';

const SHOWN_AT_FIRST = 3;

function DraftRow({
  draft: {id, form, taskId, inputs, createdAt, updatedAt},
}: {
  draft: Draft;
}): ReactNode {
  const {t} = useTranslation(['home', 'forms']);
  const navigation = useNavigation();
  const {discard} = useWorkspace().drafts;
  const {ago, dayAndTime, nowMs} = useTimeWords();
  const [discarding, setDiscarding] = useState(false);
  const icon = useFormIcon(form.id);
  const {answers, shown} = readDraft({form, inputs}, useReadInputs(), nowMs);
  const sendToUnitId = useConfidentialUnitId()(form);
  const name = useDiscreetName()({...form, sendToUnitId});
  const gist =
    (!sendToUnitId && gistOf(form.fields, answers)) ||
    t('drafts.started', {time: dayAndTime(createdAt)});
  const progress = taskId
    ? t('drafts.taskNote')
    : t('drafts.progress', {
        done: Object.keys(answers).length,
        total: shown.length,
      });

  return (
    <View className="-mr-3 flex-row items-center gap-1">
      <ListRow
        className="flex-1"
        leading={<RowDisc as={taskId ? Wrench : icon} />}
        title={name}
        detail={`${gist}\n${dotted(progress, ago(updatedAt))}`}
        trailing={false}
        onPress={() =>
          taskId
            ? navigation.navigate('Task', {id: taskId})
            : navigation.navigate('FillForm', {
                templateId: form.id,
                draftId: id,
              })
        }
      />
      <IconButton
        icon={Trash}
        fill="none"
        tone="soft"
        label={t('drafts.discard', {form: name})}
        onPress={() => setDiscarding(true)}
      />
      {discarding && (
        <DiscardDialog
          title={t('forms:discard.title')}
          message={t('forms:discard.message')}
          done={t('forms:discard.done')}
          discard={() => discard(id)}
          onClose={() => setDiscarding(false)}>
          <Text variant="detail" tone="soft">
            {dotted(name, gist)}
          </Text>
        </DiscardDialog>
      )}
    </View>
  );
}

export function Drafts(): ReactNode {
  const {t} = useTranslation(['home', 'common']);
  const {discard, reload} = useWorkspace().drafts;
  const {status, drafts, damaged} = useDrafts();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  if (status !== 'failed' && drafts.length + damaged.length === 0) return null;
  return (
    <Card title={t('drafts.title')}>
      {status === 'failed' && (
        <Banner
          icon={HardDrive}
          fill="high"
          message={t('drafts.unreadable')}
          action={{label: t('common:actions.retry'), onPress: reload}}
        />
      )}
      {drafts.slice(0, shown).map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {damaged.map(entry => (
        <DamagedRow key={entry.id} entry={entry} discard={discard} />
      ))}
      {drafts.length > shown && (
        <Button
          fill="none"
          shape="small"
          label={t('drafts.showAll', {total: drafts.length})}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}
