import {LIMITS, type Field} from '@crewline/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {Chip} from '../../../components/basics/Chip';
import {showToast} from '../../../components/feedback/Toasts';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {useIsDesk} from '../../../themes/useIsDesk';
import {newFieldKey} from '../fieldKeys';
import type {FormEdits} from '../hooks/useFormEdits';
import {moveRow} from '../outline/moves';
import {rowsOf} from '../outline/rows';
import {PasteDialog} from '../paste/PasteDialog';
import {useReorder} from '../reorder/useReorder';
import {QuestionDialog} from './QuestionDialog';
import {QuestionList} from './QuestionList';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

const BLANK: Omit<Field, 'key'> = {
  label: '',
  type: 'text',
  required: false,
  options: [],
  min: null,
  max: null,
  dateInput: 'popup',
};

/** After adding, the list ends this far down the window: new questions show above, and any new rule below. */
const LIST_END_SHARE = 0.35;

interface QuestionsCardProps {
  edits: FormEdits;
  /** Those of the version in use. */
  liveFields: readonly Field[];
  error: string | undefined;
  scroll: AnimatedRef<ScrollView>;
}

export function QuestionsCard({
  edits: {content, change},
  liveFields,
  error,
  scroll,
}: QuestionsCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const isDesk = useIsDesk();
  const [wantsArrows, setWantsArrows] = useState(false);
  const [open, setOpen] = useUnsavedState<Field | undefined>(
    'question',
    undefined,
  );
  const [pasting, setPasting] = useUnsavedState('pasting', false);
  const [lastMove, setLastMove] = useState('');
  const justAdded = useRef(false);
  const listEnd = useRef<View>(null);
  const {height} = useWindowDimensions();
  const {fields} = content;
  const keys = rowsOf(fields).map(({key}) => key);
  const total = fields.length;

  const [reorder, lift] = useReorder(keys, scroll, (from, to) => {
    const {fields: moved, order, heldBy} = moveRow(fields, from, to);
    if (heldBy) showToast(t('questions.held', {label: heldBy.label}), 'error');
    if (!moved) return undefined;
    change({fields: moved});
    const place = moved.findIndex(({key}) => key === keys[from]);
    const news = t('questions.moved', {
      label: moved[place]?.label,
      place: place + 1,
      total,
    });
    setLastMove(news);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
    return order;
  });

  function showAdded(): void {
    if (!justAdded.current) return;
    justAdded.current = false;
    listEnd.current?.measureInWindow((_left, top) =>
      scroll.current?.scrollTo({
        y: Math.max(
          0,
          reorder.scrolledPx.get() + top - height * LIST_END_SHARE,
        ),
        animated: false,
      }),
    );
  }

  return (
    <Card
      title={t('questions.title')}
      aside={
        !isDesk &&
        total > 1 && (
          <Chip
            role="checkbox"
            icon={ArrowUpDown}
            label={t('questions.arrows')}
            selected={wantsArrows}
            onPress={() => setWantsArrows(!wantsArrows)}
          />
        )
      }
      onLayout={showAdded}>
      <Text variant="detail" tone="soft">
        {t(total > 0 ? 'questions.hint' : 'questions.empty')}
      </Text>
      {total > 0 && (
        <QuestionList
          fields={fields}
          arrows={isDesk || wantsArrows}
          reorder={reorder}
          lift={lift}
          onOpen={setOpen}
        />
      )}
      <FieldError message={error} />
      <View ref={listEnd} collapsable={false}>
        {total < LIMITS.fieldsPerForm ? (
          <View className="flex-row flex-wrap gap-2">
            <Button
              icon={Plus}
              fill="tint"
              className="grow"
              label={t('questions.add')}
              onPress={() => setOpen({...BLANK, key: newFieldKey()})}
            />
            <Button
              icon={ClipboardPaste}
              fill="tint"
              className="grow"
              label={t('paste.title')}
              onPress={() => setPasting(true)}
            />
          </View>
        ) : (
          <Text tone="soft">
            {t('questions.full', {limit: LIMITS.fieldsPerForm})}
          </Text>
        )}
      </View>
      <Text
        aria-live="polite"
        className="absolute size-px overflow-hidden opacity-0">
        {lastMove}
      </Text>
      {open && (
        <QuestionDialog
          field={open}
          fields={fields}
          liveFields={liveFields}
          filesItself={content.filesItself}
          onChange={all => {
            justAdded.current = !keys.includes(open.key);
            change({fields: all}, open);
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
      {pasting && (
        <PasteDialog
          form={content}
          onChange={parts => {
            justAdded.current = true;
            change(parts);
          }}
          onClose={() => setPasting(false)}
        />
      )}
    </Card>
  );
}
