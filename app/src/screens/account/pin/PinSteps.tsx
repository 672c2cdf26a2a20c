import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PinVerdict} from '../../../core/people/deviceLock';
import {isObvious} from '../../../core/people/pin';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {Masthead} from '../components/Masthead';
import {PinPad} from './PinPad';

interface AskPinProps {
  title: string;
  line: string;
  check(pin: string): Promise<PinVerdict>;
  onRight?(pin: string): void;
}

export function AskPin({title, line, check, onRight}: AskPinProps): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const {mutate, data, error, isPending} = useMutation({
    mutationFn: check,
    onSuccess: (verdict, pin) => verdict === 'right' && onRight?.(pin),
    gcTime: 0,
  });
  const wrong =
    typeof data === 'object'
      ? t('pin.wrong', {count: data.triesLeft})
      : undefined;
  return (
    <>
      <Masthead title={title} line={line} />
      <PinPad
        error={error ? words.error(error) : wrong}
        busy={isPending}
        onEnter={mutate}
      />
    </>
  );
}

interface NewPinProps {
  title: string;
  line: string;
  save(pin: string): Promise<unknown>;
}

export function NewPin({title, line, save}: NewPinProps): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const [{first, problem}, setStep] = useState<{
    first?: string;
    problem?: 'obvious' | 'different';
  }>({});
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: save,
    onError: () => setStep({}),
    gcTime: 0,
  });

  function enter(pin: string): void {
    reset();
    if (!first) setStep(isObvious(pin) ? {problem: 'obvious'} : {first: pin});
    else if (pin === first) mutate(pin);
    else setStep({problem: 'different'});
  }

  return (
    <>
      <Masthead title={first ? t('pin.again') : title} line={line} />
      <PinPad
        error={error ? words.error(error) : problem && t(`pin.${problem}`)}
        busy={isPending}
        onEnter={enter}
      />
    </>
  );
}
