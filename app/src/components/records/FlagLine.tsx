import type {Submission} from '@crewline/domain';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';

type Flagged = Pick<Submission, 'flags'>;

/** A long question is cut here, so that its answer always fits the row. */
const MOST_LETTERS = 70;

/** "Quick hitch safety pin: Fail, and 2 more". Undefined when nothing is flagged. */
export function useFlagWords({flags}: Flagged): string | undefined {
  const {t} = useTranslation(['checks', 'common']);
  if (!flags) return undefined;
  if (!flags.first) return t('flagged', {count: flags.count});

  const letters = Array.from(flags.first.label);
  const cut = letters.length > MOST_LETTERS ? '…' : '';
  const label = letters.slice(0, MOST_LETTERS).join('') + cut;
  const {answer} = flags.first;
  const first = t(/[?:.!…]$/.test(label) ? 'question' : 'item', {
    label,
    answer:
      typeof answer === 'string'
        ? answer
        : t(answer ? 'common:yes' : 'common:no'),
  });
  return flags.count > 1 ? t('andMore', {first, more: flags.count - 1}) : first;
}

/** Words in red, behind a flag. */
export function FlaggedText({
  words,
  numberOfLines,
}: {
  words: string;
  numberOfLines?: number;
}): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon as={Flag} tone="error" size={18} />
      </View>
      <Text
        variant="label"
        tone="error"
        numberOfLines={numberOfLines}
        className="shrink">
        {words}
      </Text>
    </View>
  );
}

/** Names a row's failed item. */
export function FlagLine({record}: {record: Flagged}): ReactNode {
  const words = useFlagWords(record);
  return words !== undefined && <FlaggedText words={words} numberOfLines={4} />;
}
