import type {WheelMode} from '@crewline/domain';
import {useContext, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {PopupWheel} from '../../../components/wheel/PopupWheel';
import {usePresent} from '../../../components/wheel/usePresent';
import {Wheel} from '../../../components/wheel/Wheel';
import {PageOffset} from '../components/PageOffset';
import {AsideButton, ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';

export function WheelInput({question, input, onChange}: InputProps): ReactNode {
  const {t} = useTranslation('forms');
  const {label, type, dateInput} = question.field;
  const mode = type as WheelMode;
  const value = typeof input === 'string' ? input : undefined;
  const present = usePresent(mode);

  // An inline wheel turns from a tap on it until the page next moves, so a swipe down the form never changes it.
  const [resting, setResting] = useState(true);
  const offset = useContext(PageOffset);
  useEffect(
    () => (resting ? undefined : offset.subscribe(() => setResting(true))),
    [resting, offset],
  );

  function change(next: string): void {
    setResting(false);
    onChange(next);
  }

  function takePresent(): void {
    setResting(true);
    onChange(present.read());
  }

  const now = <AsideButton label={present.label} onPress={takePresent} />;
  if (dateInput === 'popup') {
    return (
      <Question {...question} aside={now}>
        <PopupWheel {...{mode, label, value, onChange}} />
      </Question>
    );
  }

  const hint = resting ? 'wheel.tapToChange' : 'wheel.swipe';
  return (
    <Question {...question} aside={now}>
      <Wheel {...{mode, value, resting}} reach={1} onChange={change}>
        <Text
          variant="detail"
          tone="soft"
          className="grow basis-text-[4.5rem] text-center">
          {t(value === undefined ? 'wheel.tapToSet' : hint)}
        </Text>
        {value !== undefined && (
          <ClearButton input={value} onPress={onChange} />
        )}
      </Wheel>
    </Question>
  );
}
