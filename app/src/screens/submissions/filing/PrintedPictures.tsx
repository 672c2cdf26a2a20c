import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useMediaUri} from '../../../hooks/data/useMedia';
import type {Pictures} from '../answers/answerViews';

const FRAMES = {photo: 'h-64 w-[49%]', signature: 'h-28 w-72'};

interface Loading {
  onLoad(id: string): void;
  onFail(): void;
}

function PrintedPicture({
  id,
  onLoad,
  onFail,
}: Loading & {id: string}): ReactNode {
  const {data, isError, isFetching} = useMediaUri(id);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (isError && !isFetching) fail();
  }, [isError, isFetching]);

  return (
    data !== undefined && (
      <Image
        source={{uri: data}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={() => onLoad(id)}
        onError={onFail}
      />
    )
  );
}

/** Whole and uncropped, two photos across the page. */
export function PrintedPictures({
  ids,
  kind,
  onLoad,
  onFail,
}: Pictures & Loading): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {ids.map(id => (
        <View
          key={id}
          className={`overflow-hidden rounded-lg border border-line web:break-inside-avoid ${FRAMES[kind]}`}>
          <PrintedPicture id={id} onLoad={onLoad} onFail={onFail} />
        </View>
      ))}
    </View>
  );
}
