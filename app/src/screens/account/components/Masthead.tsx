import HardHat from 'lucide-react-native/icons/hard-hat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Heading, Text} from '../../../components/basics/Text';
import {useIsNarrow} from '../../../themes/useIsNarrow';

/** The mark over a title, which is the app's name unless one is given. A small phone has room for the mark only with that name. */
export function Masthead({
  title,
  line,
}: {
  title?: string;
  line?: string;
}): ReactNode {
  const {t} = useTranslation();
  const hasMark = !useIsNarrow() || !title;
  return (
    <View className={`items-center gap-3 ${title ? 'mb-2' : 'mb-6'}`}>
      {hasMark && <Icon as={HardHat} tone="action" size={title ? 44 : 64} />}
      {/* Already large, and any larger a word would break in two. */}
      <Heading
        level={1}
        variant={title ? 'title' : 'brand'}
        maxFontSizeMultiplier={1.5}
        className={`max-w-full text-center ${title ? 'web:!text-[length:min(1.5rem,36px)] web:!leading-[1.3333]' : 'web:!text-[length:min(2.25rem,54px)]'}`}>
        {title || t('appName')}
      </Heading>
      {line !== undefined && (
        <Text className="max-w-full text-center">{line}</Text>
      )}
    </View>
  );
}
