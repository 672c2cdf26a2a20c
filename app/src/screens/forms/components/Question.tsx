import {
  isBlank,
  isFlagged,
  LIMITS,
  type Field,
  type Problem,
} from '@crewline/domain';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import {memo, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {FieldError} from '../../../components/inputs/Labelled';
import {Heading, Text} from '../../../components/basics/Text';
import {useAnnouncement} from '../../../hooks/ui/useAnnouncement';
import {isCheck} from '../cards';

export interface QuestionProps {
  field: Field;
  input: unknown;
  problem: Problem | undefined;
  card: Ref<View>;
  /** Other questions are on its card. */
  isShared: boolean;
  /** Several checks are, so its label is lighter. */
  isInChecklist: boolean;
  isInSection: boolean;
}

interface Parts {
  /** Closer words for some problems, such as ones that name a limit. */
  words?: Partial<Record<Problem, string>>;
  /** Sits across from the label. */
  aside?: ReactNode;
  children: ReactNode;
}

const SPACINGS = {
  alone: 'gap-2.5 rounded-2xl p-3.5',
  shared: 'gap-2.5 rounded-xl px-1.5 pb-[3px] pt-[5px]',
  tight: 'gap-1 rounded-xl px-1.5 py-[3px]',
};

function Advice({advice}: {advice: string}): ReactNode {
  useAnnouncement(advice);
  return (
    <View role="alert" className="flex-row items-center gap-2 py-1">
      <Icon as={OctagonAlert} tone="error" size={20} />
      <Text variant="label" tone="error" className="flex-1">
        {advice}
      </Text>
    </View>
  );
}

type LabelProps = Pick<
  QuestionProps & Parts,
  'field' | 'isInChecklist' | 'isInSection' | 'aside'
>;

const Label = memo(function Label({
  field: {label, required, help},
  isInChecklist,
  isInSection,
  aside,
}: LabelProps): ReactNode {
  const {t} = useTranslation('forms');
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-3">
      <View className="min-w-0 grow basis-[50%]">
        <Heading
          level={isInSection ? 3 : 2}
          variant={isInChecklist ? 'body' : 'label'}
          aria-label={required ? t('requiredLabel', {label}) : undefined}>
          {required ? `${label}\u00a0*` : label}
        </Heading>
        {Boolean(help) && (
          <Text variant="detail" tone="soft">
            {help}
          </Text>
        )}
      </View>
      {aside}
    </View>
  );
});

/** What goes round every input: its label and help above, and its advice and problem below. */
export function Question({
  field,
  input,
  problem,
  card,
  isShared,
  isInChecklist,
  isInSection,
  words,
  aside,
  children,
}: QuestionProps & Parts): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const {label, required, advice} = field;
  // A required check is changed, never cleared, so a list of them needs no room for that button.
  const isTight = isShared && required && isCheck(field);
  const spacing = isTight ? 'tight' : isShared ? 'shared' : 'alone';

  function usualWords(code: Problem): string {
    if (code === 'required') return t('problems.required');
    if (code !== 'in_future') return t(`common:problems.${code}`);
    return t('problems.inFuture', {minutes: LIMITS.futureToleranceMs / 60_000});
  }

  return (
    <View
      ref={card}
      role="group"
      aria-label={label}
      tabIndex={-1}
      className={`border-2 web:outline-none ${SPACINGS[spacing]} ${problem ? 'border-error' : 'border-transparent'} ${problem && isShared ? 'mb-1' : ''}`}>
      <Label
        {...{field, isInChecklist, isInSection}}
        aside={!isTight && aside}
      />
      {children}
      {isFlagged(field, input) && <Advice advice={advice || t('flagged')} />}
      {problem && (
        <FieldError message={words?.[problem] ?? usualWords(problem)} />
      )}
    </View>
  );
}

/** A full-size target that overhangs the label's line, so the card does not jump when it appears. */
export function AsideButton(props: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Button
      fill="none"
      shape="small"
      className="-my-[13px] -mr-4 min-w-[84px]"
      {...props}
    />
  );
}

/** Keeps its room while there is nothing to clear, so a long label does not wrap anew between two taps. */
export function ClearButton({
  input,
  onPress,
}: {
  input: unknown;
  onPress(): void;
}): ReactNode {
  const {t} = useTranslation();
  if (isBlank(input)) return <View className="w-[68px]" />;
  return <AsideButton label={t('actions.clear')} onPress={onPress} />;
}
