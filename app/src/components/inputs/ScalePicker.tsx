import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScaleFace, SCORES, type Score} from '../basics/ScaleFace';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface ScalePickerProps {
  /** For screen readers, unless a group around it has one. */
  label?: string;
  chosen: unknown;
  onPress(score: Score): void;
}

/** The wellbeing scale's five faces. Only large text takes them onto a second row. */
export function ScalePicker({
  label,
  chosen,
  onPress,
}: ScalePickerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1">
      {SCORES.map(score => {
        const checked = chosen === score;
        const word = t(`scale.${score}`);
        const tone = checked ? 'on-action' : 'text';
        return (
          <Touchable
            key={score}
            role="radio"
            aria-label={`${score} ${word}`}
            aria-checked={checked}
            className={`min-h-20 grow basis-text-[3rem] items-center justify-center gap-1 rounded-xl py-2 ${checked ? 'bg-action' : 'bg-page'}`}
            onPress={() => onPress(score)}>
            <ScaleFace score={score} tone={tone} size={32} />
            <Text variant="caption" tone={tone} className="text-center">
              {`${score}\n${word}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
