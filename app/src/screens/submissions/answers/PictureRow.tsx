import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  PhotoViewer,
  type UseImage,
} from '../../../components/records/PhotoViewer';
import {Thumbnail} from '../../../components/records/Thumbnail';
import type {Pictures} from './answerViews';

const LOOKS = {
  photo: {fit: 'cover', className: 'size-24'},
  signature: {fit: 'contain', className: 'h-24 w-56'},
} as const;

type SmallProps = Omit<ComponentProps<typeof Thumbnail>, 'image'> & {
  id: string;
  useImage: UseImage;
};

function Small({id, useImage, ...look}: SmallProps): ReactNode {
  return <Thumbnail image={useImage(id)} {...look} />;
}

/** Thumbnails that open the viewer. Mount it under a new key when `useImage` changes. */
export function PictureRow({
  label,
  ids,
  kind,
  useImage,
}: Pictures & {useImage: UseImage}): ReactNode {
  const {t} = useTranslation('submissions');
  const [viewing, setViewing] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {ids.map((id, index) => (
        <Small
          key={id}
          id={id}
          useImage={useImage}
          label={t(`answers.${kind}`, {number: index + 1})}
          onPress={() => setViewing(index)}
          {...LOOKS[kind]}
        />
      ))}
      {viewing !== undefined && (
        <PhotoViewer
          title={label}
          ids={ids}
          startAt={viewing}
          useImage={useImage}
          onDismiss={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}
