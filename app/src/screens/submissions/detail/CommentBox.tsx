import {
  canComment,
  isBlank,
  lastAnswer,
  LIMITS,
  newCommentSchema,
} from '@crewline/domain';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {FieldError} from '../../../components/inputs/Labelled';
import {TextBox} from '../../../components/inputs/TextField';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useSave} from '../../../hooks/ui/useSave';
import type {ShownDetail} from '../../../core/shownRecord';
import {useRights} from '../actions/useRights';

const textSchema = newCommentSchema.pick({text: true});

/** Everyone who reads a record reads its comments. */
function Audience({record}: {record: ShownDetail}): ReactNode {
  const {t} = useTranslation('submissions');
  const chart = useOrgChart();
  const path = chart?.pathUp(record.originUnitId) ?? [];
  const isMine = useSelf().id === record.authorId;
  // After its site has moved, a record can be held off that site's path.
  const isOnPath =
    record.unitId === record.originUnitId ||
    path.some(({id}) => id === record.unitId);
  const units = isOnPath
    ? record.originUnitName
    : `${record.originUnitName}, ${record.unitName}`;

  function told(): string {
    if (isMine)
      return t(
        lastAnswer(record, record.comments)
          ? 'comment.told.handler'
          : 'comment.told.nobody',
      );
    const name = record.authorName;
    if (record.authorHasLeft) return t('comment.told.left', {name});
    const {status} = record;
    const author = chart?.person(record.authorId);
    const mayReply =
      status !== 'closed' ||
      (chart && author && canComment(chart, author, {...record, status}, []));
    return t(`comment.told.${mayReply ? 'author' : 'authorOfClosed'}`, {name});
  }

  return (
    <Text variant="detail" tone="soft" className="px-1">
      {`${told()} ${t('comment.readers', {units})}`}
    </Text>
  );
}

/** If the record stops taking comments while one is being typed, it can still be sent, as a late one. */
export function CommentBox({record}: {record: ShownDetail}): ReactNode {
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
      {isOpen && <Audience record={record} />}
    </View>
  );
}
