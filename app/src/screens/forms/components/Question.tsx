import {isBlank, LIMITS, type Field, type Problem} from '@crewline/domain';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import {Heading} from '../../../components/basics/Text';

export interface QuestionProps {
  field: Field;
  problem: Problem | undefined;
  card: Ref<View>;
}

interface Parts {
  /** Closer words for some problems, such as ones that name a limit. */
  words?: Partial<Record<Problem, string>>;
  /** Sits across from the label. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The card that every input sits in. */
export function Question({
  field: {label, required},
  problem,
  card,
  words,
  aside,
  children,
}: QuestionProps & Parts): ReactNode {
  const {t} = useTranslation(['forms', 'common']);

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
      className={`gap-2.5 rounded-2xl border-2 bg-card p-3.5 web:outline-none ${problem ? 'border-error' : 'border-card'}`}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-3">
        <Heading
          variant="label"
          aria-label={required ? t('requiredLabel', {label}) : undefined}
          className="min-w-0 grow basis-[50%]">
          {required ? `${label}\u00a0*` : label}
        </Heading>
        {aside}
      </View>
      {children}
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
