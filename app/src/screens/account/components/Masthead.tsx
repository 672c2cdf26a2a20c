import HardHat from 'lucide-react-native/icons/hard-hat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Heading, Text} from '../../../components/Text';

/** The mark over a title, which is the app's name unless one is given. */
export function Masthead({
  title,
  line,
}: {
  title?: string;
  line?: string;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className={`items-center gap-3 ${title ? 'mb-2' : 'mb-6'}`}>
      <Icon as={HardHat} tone="action" size={title ? 44 : 64} />
      <Heading
        level={1}
        variant={title ? 'title' : 'brand'}
        className="max-w-full text-center">
        {title ?? t('appName')}
      </Heading>
      {line !== undefined && (
        <Text className="max-w-full text-center">{line}</Text>
      )}
    </View>
  );
}
