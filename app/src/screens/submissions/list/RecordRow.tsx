import type {SearchMatch} from '@crewline/domain';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sameJson} from '../../../api/json';
import {Badge, PriorityBadge} from '../../../components/basics/Badge';
import {Icon} from '../../../components/basics/Icon';
import {FlagLine} from '../../../components/records/FlagLine';
import {ProgressBadge} from '../../../components/records/ProgressBadge';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {dotted} from '../../../lib/lists';
import type {ShownRecord} from '../../../core/shownRecord';
import type {Held} from '../../../lib/holdOrder';
import {numberOf} from '../../../lib/recordName';
import {Marked} from './Marked';

interface RecordRowProps {
  row: Held<ShownRecord>;
  /** The search that found it. */
  typed?: string;
  match?: SearchMatch;
  isMine: boolean;
  isOpen: boolean;
  /** Set while several are being chosen. */
  choice?: 'chosen' | 'unchosen' | 'barred';
  onPress(id: string, updatedAt: string): void;
}

const LETTERS_COMPARED = 20;

function isFromExcerpt(
  {source, text}: SearchMatch,
  excerpt: string | null,
): boolean {
  const start = text.replace(/^…| ….*/g, '').slice(0, LETTERS_COMPARED);
  return source === 'answer' && excerpt !== null && excerpt.includes(start);
}

/** Its first words, and those that a search found. */
function Words({
  row,
  typed,
  match,
}: Pick<RecordRowProps, 'row' | 'typed' | 'match'>): ReactNode {
  const {t} = useTranslation('submissions');
  const replaces = match && isFromExcerpt(match, row.excerpt);
  const answer = replaces ? match.text : row.excerpt;
  return (
    <>
      {answer !== null && (
        <Text tone={row.left ? 'soft' : 'text'} numberOfLines={2}>
          <Marked text={answer} typed={typed} />
        </Text>
      )}
      {match && !replaces && (
        <Text variant="detail" tone="soft" numberOfLines={2}>
          {t(`search.in.${match.source}`)}{' '}
          <Marked text={match.text} typed={typed} />
        </Text>
      )}
    </>
  );
}

/** After a live change it keeps its one line or two, so that the rows under it stay put. */
function LastLine({
  row,
  typed,
  isMine,
}: Pick<RecordRowProps, 'row' | 'typed' | 'isMine'>): ReactNode {
  const {t} = useTranslation('submissions');
  const [firstSeen] = useState(row.updatedAt);
  const [wrapped, setWrapped] = useState(false);
  const changed = row.left || row.updatedAt !== firstSeen;
  const heldWidth = wrapped ? 'w-full' : 'flex-1';

  return (
    <View
      className={`flex-row items-center justify-end gap-x-2 gap-y-1 ${changed && !wrapped ? '' : 'flex-wrap'}`}>
      <Text
        variant="detail"
        tone="soft"
        numberOfLines={changed && !wrapped ? 1 : 2}
        className={changed ? heldWidth : 'max-w-full grow'}>
        <Marked
          text={dotted(
            numberOf(row),
            row.originUnitName,
            !isMine && row.authorName,
          )}
          typed={typed}
        />
      </Text>
      <View
        className="max-w-full"
        onLayout={({nativeEvent}) => setWrapped(nativeEvent.layout.y > 0)}>
        {row.left ? (
          <Badge label={t('list.left')} fill="low" />
        ) : (
          <ProgressBadge record={row} />
        )}
      </View>
    </View>
  );
}

function RecordCard({
  row,
  typed,
  match,
  isMine,
  isOpen,
  choice,
  onPress,
}: RecordRowProps): ReactNode {
  const chosen = choice === 'chosen';
  const marked = choice ? chosen : isOpen;
  const tone = row.left ? 'soft' : 'text';
  return (
    <Touchable
      role={choice ? 'checkbox' : 'button'}
      aria-checked={choice && chosen}
      aria-current={isOpen}
      disabled={choice === 'barred'}
      className={`flex-row items-center gap-3 rounded-2xl border-2 bg-card px-3.5 py-3 ${marked ? 'border-action' : 'border-card'}`}
      onPress={() => onPress(row.id, row.updatedAt)}>
      {choice !== undefined && (
        <Icon
          as={chosen ? SquareCheck : Square}
          tone={chosen ? 'action' : 'soft'}
          size={26}
        />
      )}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-start justify-end gap-x-2">
          <Text
            variant="heading"
            tone={tone}
            numberOfLines={2}
            className="min-w-0 grow basis-[58%]">
            <Marked text={row.templateName} typed={typed} />
          </Text>
          <PriorityBadge priority={row.priority} />
        </View>
        <FlagLine record={row} />
        <Words row={row} typed={typed} match={match} />
        <LastLine row={row} typed={typed} isMine={isMine} />
      </View>
    </Touchable>
  );
}

/** One arrival gives every row under it a new identity, so they are compared by content. */
export const RecordRow = memo(
  RecordCard,
  (before, after) =>
    before.onPress === after.onPress && sameJson(before, after),
);
