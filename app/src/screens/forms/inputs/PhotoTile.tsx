import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Icon} from '../../../components/basics/Icon';
import {PhotoViewer} from '../../../components/records/PhotoViewer';
import {Thumbnail} from '../../../components/records/Thumbnail';
import {Touchable} from '../../../components/basics/Touchable';
import {useFileUri} from '../../../hooks/data/useMedia';

interface PhotoTileProps {
  id: string;
  /** All of the question's photos. */
  ids: string[];
  title: string;
  onRemove(): void;
}

export function PhotoTile({
  id,
  ids,
  title,
  onRemove,
}: PhotoTileProps): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const image = useFileUri(id);
  const [open, setOpen] = useState<'viewer' | 'question'>();
  const close = (): void => setOpen(undefined);
  const index = ids.indexOf(id);
  const number = index + 1;

  return (
    <View className="w-[31%] max-w-40">
      <Thumbnail
        image={image}
        label={t('photo.name', {number})}
        className="h-28"
        onPress={() => setOpen('viewer')}
      />
      <Touchable
        aria-label={t('photo.remove', {number})}
        className="absolute right-0 top-0 size-12 items-end rounded-xl p-1"
        onPress={() => setOpen('question')}>
        <View className="rounded-full bg-card p-1">
          <Icon as={X} size={18} />
        </View>
      </Touchable>
      {open === 'viewer' && (
        <PhotoViewer
          title={title}
          ids={ids}
          startAt={index}
          useImage={useFileUri}
          onDismiss={close}
        />
      )}
      {open === 'question' && (
        <ConfirmDialog
          destructive
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          onConfirm={onRemove}
          onCancel={close}
        />
      )}
    </View>
  );
}
