import {withPlainDigits} from '@crewline/domain';
import Delete from 'lucide-react-native/icons/delete';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {FieldError} from '../../../components/inputs/Labelled';
import {PIN_LENGTH} from '../../../core/people/pin';
import {useAnnouncement} from '../../../hooks/ui/useAnnouncement';
import {useIsNarrow} from '../../../themes/useIsNarrow';

const ERASE = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', ERASE],
];

interface PinPadProps {
  error: string | undefined;
  busy: boolean;
  onEnter(pin: string): void;
}

/** Keys of its own, since gloves need large ones and a shared browser would offer to save what a password box held. */
export function PinPad({error, busy, onEnter}: PinPadProps): ReactNode {
  const {t} = useTranslation('account');
  const keyHeight = useIsNarrow() ? 'min-h-14' : 'min-h-16';
  const pad = useRef<View>(null);
  const [typed, setTyped] = useState('');
  const filled = busy ? PIN_LENGTH : typed.length;
  const problem = filled === 0 ? error : undefined;
  useAnnouncement(problem);
  useEffect(() => pad.current?.focus(), []);

  function press(pressed: string): void {
    const key = withPlainDigits(pressed);
    if (key === ERASE) return setTyped(typed.slice(0, -1));
    if (busy || !/^\d$/.test(key)) return;
    const pin = typed + key;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onEnter(pin);
  }

  function keyOf(key: string): ReactNode {
    if (!key) return <View key={key} className="flex-1" />;
    const erases = key === ERASE;
    return (
      <Touchable
        key={key}
        aria-label={erases ? t('pin.erase') : key}
        className={`${keyHeight} flex-1 items-center justify-center rounded-2xl ${erases ? '' : 'bg-tint'}`}
        onPress={() => press(key)}>
        {erases ? <Icon as={Delete} /> : <Text variant="title">{key}</Text>}
      </Touchable>
    );
  }

  const keyboard = {onKeyDown: ({key}: {key: string}) => press(key)};
  return (
    <View
      ref={pad}
      tabIndex={-1}
      className="gap-2 rounded-2xl bg-card p-4 web:outline-none"
      {...(keyboard as object)}>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', {filled, length: PIN_LENGTH})}
        className="flex-row justify-center gap-4 pt-3">
        {Array.from({length: PIN_LENGTH}, (_, place) => (
          <View
            key={place}
            className={`size-4 rounded-full border-2 border-action ${place < filled ? 'bg-action' : 'bg-card'}`}
          />
        ))}
      </View>
      {/* Room for two lines, so that the keys stay under the finger. */}
      <View className="min-h-10 justify-center">
        <FieldError message={problem} />
      </View>
      {ROWS.map((row, place) => (
        <View key={place} className="flex-row gap-2">
          {row.map(keyOf)}
        </View>
      ))}
    </View>
  );
}
