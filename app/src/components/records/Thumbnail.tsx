import type {UseQueryResult} from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const STAND_INS = {loading: ImageIcon, failed: RefreshCw, gone: ImageOff};

interface ThumbnailProps {
  /** From `useMediaUri` or `useFileUri`. */
  image: UseQueryResult<string | null>;
  label: string;
  /** `contain` shows a signature whole, on white. */
  fit?: 'cover' | 'contain';
  /** Written across its foot. */
  mark?: string;
  /** Gives it its size. */
  className: string;
  onPress(): void;
}

/** A photo or signature in small. One that did not load says so, and a tap tries again. */
export function Thumbnail({
  image,
  label,
  fit = 'cover',
  mark,
  className,
  onPress,
}: ThumbnailProps): ReactNode {
  const {t} = useTranslation('forms');
  if (image.data) {
    return (
      <Touchable
        aria-label={mark ? `${label}: ${mark}` : label}
        className={`justify-end overflow-hidden rounded-xl ${fit === 'cover' ? 'bg-page' : 'border border-line bg-white'} ${className}`}
        onPress={onPress}>
        <Image
          source={{uri: image.data}}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        {mark !== undefined && (
          <View className="bg-tint px-1 py-0.5">
            <Text variant="captionLabel" className="text-center">
              {mark}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  const settled = image.data === null ? 'gone' : 'failed';
  const state = image.isPending ? 'loading' : settled;
  return (
    <Touchable
      aria-label={`${label}: ${t(`picture.${state}`)}`}
      className={`items-center justify-center gap-1 overflow-hidden rounded-xl bg-page p-1 ${className}`}
      onPress={image.refetch}>
      <Icon as={STAND_INS[state]} tone="soft" />
      <Text variant="caption" tone="soft" className="text-center">
        {t(`picture.${state}`)}
      </Text>
    </Touchable>
  );
}
