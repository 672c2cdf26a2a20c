import {isBlank, LIMITS, newCommentSchema} from '@crewline/domain';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import {TextBox} from '../../../components/inputs/TextField';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useSave} from '../../../hooks/ui/useSave';
import type {ShownRecord} from '../../../core/shownRecord';
import {useRights} from '../actions/useRights';

const textSchema = newCommentSchema.pick({text: true});

/** If the record stops taking comments while one is being typed, it can still be sent, as a late one. */
export function CommentBox({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation('submissions');
  const {outbox} = useWorkspace();
  const isOpen = useRights().mayComment(record);
  const [seenOpenAt, setSeenOpenAt] = useState<string>();
  if (isOpen && seenOpenAt !== record.updatedAt)
    setSeenOpenAt(record.updatedAt);
  const allowed = seenOpenAt !== undefined;
  const seen = {...record, updatedAt: seenOpenAt ?? record.updatedAt};
  const [text, setText] = useKeptText(`comment/${record.id}`);
  const save = useSave({
    schema: textSchema,
    send: comment => outbox.comment(seen, comment.text),
    onSaved: () => setText(''),
  });
  if (!isOpen && text === '') return null;

  const failure = save.problemAt('text')
    ? t('tooLong', {limit: LIMITS.comment})
    : save.errorBeyond();
  const error = allowed ? failure : t('comment.noLonger');
  return (
    <View className="gap-1.5 pt-1">
      <TextBox
        multiline
        compact={text === ''}
        label={t('comment.add')}
        placeholder={t('comment.add')}
        invalid={error !== undefined}
        value={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon={SendHorizontal}
            fill="none"
            className="self-start"
            label={t('comment.send')}
            disabled={!allowed || isBlank(text) || save.busy}
            onPress={() => save.submit({text})}
          />
        }
      />
      <FieldError message={error} />
    </View>
  );
}
