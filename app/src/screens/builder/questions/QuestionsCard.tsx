import {LIMITS, type Field} from '@crewline/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Platform, type ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {Chip} from '../../../components/basics/Chip';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {useIsDesk} from '../../../themes/useIsDesk';
import {newFieldKey, withField} from '../fieldKeys';
import {moved} from '../reorder/places';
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

interface QuestionsCardProps {
  fields: readonly Field[];
  /** Those of the version in use. */
  liveFields: readonly Field[];
  error: string | undefined;
  scroll: AnimatedRef<ScrollView>;
  /** `opened` is the question that the dialog started from. */
  onChange(fields: Field[], opened?: Field): void;
}

export function QuestionsCard({
  fields,
  liveFields,
  error,
  scroll,
  onChange,
}: QuestionsCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const isDesk = useIsDesk();
  const [wantsArrows, setWantsArrows] = useState(false);
  const [open, setOpen] = useUnsavedState<Field | undefined>(
    'question',
    undefined,
  );
  const [lastMove, setLastMove] = useState('');
  const justAdded = useRef(false);
  const keys = fields.map(({key}) => key);
  const total = fields.length;

  const [reorder, lift] = useReorder(keys, scroll, (from, to) => {
    onChange(moved(fields, from, to));
    const news = t('questions.moved', {
      label: fields[from]?.label,
      place: to + 1,
      total,
    });
    setLastMove(news);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
  });

  function keep(field: Field): void {
    justAdded.current = !keys.includes(field.key);
    onChange(withField(fields, field, liveFields), open);
  }

  function showAdded(): void {
    if (justAdded.current) scroll.current?.scrollToEnd({animated: false});
    justAdded.current = false;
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
      {total < LIMITS.fieldsPerForm ? (
        <Button
          icon={Plus}
          fill="tint"
          label={t('questions.add')}
          onPress={() => setOpen({...BLANK, key: newFieldKey()})}
        />
      ) : (
        <Text tone="soft">
          {t('questions.full', {limit: LIMITS.fieldsPerForm})}
        </Text>
      )}
      <Text
        aria-live="polite"
        className="absolute size-px overflow-hidden opacity-0">
        {lastMove}
      </Text>
      {open && (
        <QuestionDialog
          field={open}
          live={liveFields.find(({key}) => key === open.key)}
          onDone={keep}
          onRemove={
            keys.includes(open.key)
              ? () =>
                  onChange(
                    fields.filter(({key}) => key !== open.key),
                    open,
                  )
              : undefined
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </Card>
  );
}
