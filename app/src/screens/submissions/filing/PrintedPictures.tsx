import type {SmallCopy} from '@crewline/domain';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {
  largestCopy,
  useMediaUri,
  type Copy,
} from '../../../hooks/data/useMedia';
import type {Pictures} from '../answers/answerViews';

const FRAMES = {photo: 'h-64 w-[49%]', signature: 'h-28 w-72'};

interface Loading {
  onLoad(id: string): void;
  onFail(): void;
}

function PrintedPicture({
  id,
  copy,
  onLoad,
  onFail,
}: Loading & {id: string; copy: Copy}): ReactNode {
  const {t} = useTranslation('submissions');
  const {data, isError, isFetching, isPlaceholderData} = useMediaUri(id, copy);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (isError && !isFetching) fail();
  }, [isError, isFetching]);

  // A browser's menu prints at once, so the thumbnail stands in, and as `defaultSource` shows without loading.
  const isWhole = data !== undefined && !isPlaceholderData;
  return (
    <>
      <View className="flex-1">
        {data !== undefined && (
          <Image
            key={String(isWhole)}
            source={{uri: data}}
            defaultSource={{uri: data}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
            onLoad={isWhole ? () => onLoad(id) : undefined}
            onError={onFail}
          />
        )}
      </View>
      {(!isWhole || copy === 'small') && (
        <Text variant="caption" className="p-1 text-center">
          {t(isWhole ? 'smallCopy.printed' : 'filing.pictureNotLoaded')}
        </Text>
      )}
    </>
  );
}

/** Whole and uncropped, two photos across the page. */
export function PrintedPictures({
  ids,
  kind,
  smallCopies,
  ...loading
}: Pictures & Loading & {smallCopies: readonly SmallCopy[]}): ReactNode {
  const pictures = ids.map(id => ({id, copy: largestCopy(id, smallCopies)}));
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {pictures.map(({id, copy}) => (
        <View
          key={id}
          className={`overflow-hidden rounded-lg border border-line web:break-inside-avoid ${FRAMES[kind]}`}>
          <PrintedPicture id={id} copy={copy} {...loading} />
        </View>
      ))}
    </View>
  );
}
