import type {SmallCopy} from '@crewline/domain';
import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  PhotoViewer,
  type UseImage,
} from '../../../components/records/PhotoViewer';
import {SmallCopyNote} from '../../../components/records/SmallCopyNote';
import {Thumbnail} from '../../../components/records/Thumbnail';
import {largestCopy, type Copy} from '../../../hooks/data/useMedia';
import type {Pictures} from './answerViews';

const LOOKS = {
  photo: {fit: 'cover', className: 'size-24'},
  signature: {fit: 'contain', className: 'h-24 w-56'},
} as const;

type SmallProps = Omit<ComponentProps<typeof Thumbnail>, 'image'> & {
  id: string;
  copy: Copy;
  useImage: UseImage;
};

function Small({id, copy, useImage, ...look}: SmallProps): ReactNode {
  return <Thumbnail image={useImage(id, copy)} {...look} />;
}

/** Thumbnails that open the viewer. Mount it under a new key when `useImage` changes. */
export function PictureRow({
  label,
  ids,
  kind,
  useImage,
  smallCopies,
}: Pictures & {
  useImage: UseImage;
  smallCopies: readonly SmallCopy[] | undefined;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const [viewing, setViewing] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {ids.map((id, index) => (
        <Small
          key={id}
          id={id}
          copy={kind === 'photo' ? 'small' : largestCopy(id, smallCopies ?? [])}
          mark={
            largestCopy(id, smallCopies) === 'small'
              ? t('smallCopy.mark')
              : undefined
          }
          useImage={useImage}
          label={t(`answers.${kind}`, {number: index + 1})}
          onPress={() => setViewing(index)}
          {...LOOKS[kind]}
        />
      ))}
      <SmallCopyNote ids={ids} smallCopies={smallCopies} className="w-full" />
      {viewing !== undefined && (
        <PhotoViewer
          title={label}
          ids={ids}
          startAt={viewing}
          onWhite={kind === 'signature'}
          useImage={useImage}
          smallCopies={smallCopies}
          onDismiss={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}
