import type {SmallCopy} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {largestCopy, type Copy} from '../../hooks/data/useMedia';
import {dotted} from '../../lib/lists';
import {ThemeProvider} from '../../themes/ThemeProvider';
import {IconButton} from '../basics/Button';
import {EmptyState} from '../feedback/EmptyState';
import {NotLoaded} from '../feedback/NotLoaded';
import {useBrowserBack} from '../../hooks/ui/useBrowserBack';
import {Overlay} from '../dialogs/Overlay';
import {Heading, Text} from '../basics/Text';
import {SmallCopyNote} from './SmallCopyNote';

const ZOOM = 2.5;
const CAPTION = 'px-5 pt-3 text-center';

/** `useMediaUri` for images on the server, `useFileUri` for those on this device. */
export type UseImage = (
  id: string,
  copy: Copy,
) => UseQueryResult<string | null>;

interface PictureProps {
  id: string;
  useImage: UseImage;
  label: string;
  scale: number;
  onWhite: boolean;
  smallCopies?: readonly SmallCopy[];
}

function Picture({
  id,
  useImage,
  label,
  scale,
  onWhite,
  smallCopies,
}: PictureProps): ReactNode {
  const {t} = useTranslation('submissions');
  const image = useImage(id, largestCopy(id, smallCopies));
  const [room, setRoom] = useState({width: 0, height: 0});
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);

  if (!image.data) {
    return (
      <View className="w-full max-w-form flex-1 justify-center self-center p-3">
        {image.data === null ? (
          <EmptyState
            icon={ImageOff}
            title={t('viewer.goneTitle')}
            hint={t('viewer.goneHint')}
          />
        ) : (
          <NotLoaded queries={[image]} />
        )}
      </View>
    );
  }

  const size = {width: room.width * scale, height: room.height * scale};
  function centre(): void {
    down.current?.scrollTo({
      y: (size.height - room.height) / 2,
      animated: false,
    });
    across.current?.scrollTo({
      x: (size.width - room.width) / 2,
      animated: false,
    });
  }
  return (
    <>
      <View
        className={`flex-1 ${onWhite ? 'bg-white' : ''}`}
        onLayout={event => setRoom(event.nativeEvent.layout)}>
        <ScrollView ref={down} tabIndex={0}>
          <ScrollView ref={across} tabIndex={0} horizontal nestedScrollEnabled>
            <Image
              accessible
              aria-label={label}
              source={{uri: image.data}}
              resizeMode="contain"
              style={size}
              onLayout={centre}
            />
          </ScrollView>
        </ScrollView>
      </View>
      {image.isPlaceholderData && (
        <Text variant="detail" tone="soft" className={CAPTION}>
          {t('smallCopy.loading')}
        </Text>
      )}
      <SmallCopyNote ids={[id]} smallCopies={smallCopies} className={CAPTION} />
    </>
  );
}

interface PhotoViewerProps {
  title: string;
  ids: readonly string[];
  startAt?: number;
  /** Must not change while the viewer is open. */
  useImage: UseImage;
  smallCopies?: readonly SmallCopy[];
  /** For a signature, which may be dark ink on nothing. */
  onWhite?: boolean;
  onDismiss(): void;
}

/** Fills the screen, on a dark ground in either theme. Open while it is mounted. */
export function PhotoViewer({
  title,
  ids,
  startAt = 0,
  useImage,
  smallCopies,
  onWhite = false,
  onDismiss,
}: PhotoViewerProps): ReactNode {
  useBrowserBack(onDismiss);
  const {t} = useTranslation(['submissions', 'common']);
  const insets = useSafeAreaInsets();
  const [{index, zoomed}, show] = useState({index: startAt, zoomed: false});
  const id = ids[index];
  const position =
    ids.length > 1 &&
    t('viewer.position', {number: index + 1, total: ids.length});
  const step = (by: number): void =>
    show({index: (index + by + ids.length) % ids.length, zoomed: false});

  return (
    <ThemeProvider scheme="dark">
      <Overlay title={title} className="bg-black" onDismiss={onDismiss}>
        <View
          className="flex-row items-center gap-2 p-3 pl-5"
          style={{marginTop: insets.top}}>
          <Heading className="flex-1" numberOfLines={2}>
            {title}
          </Heading>
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            fill="low"
            label={t(zoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
            onPress={() => show({index, zoomed: !zoomed})}
          />
          <IconButton
            icon={X}
            fill="low"
            label={t('common:actions.dismiss')}
            onPress={onDismiss}
          />
        </View>
        {id !== undefined && (
          <Picture
            id={id}
            useImage={useImage}
            smallCopies={smallCopies}
            label={dotted(title, position)}
            onWhite={onWhite}
            scale={zoomed ? ZOOM : 1}
          />
        )}
        <View
          className="flex-row items-center justify-center gap-6 p-3"
          style={{marginBottom: insets.bottom}}>
          {position !== false && (
            <>
              <IconButton
                icon={ChevronLeft}
                fill="low"
                label={t('viewer.previous')}
                onPress={() => step(-1)}
              />
              <Text aria-live="polite">{position}</Text>
              <IconButton
                icon={ChevronRight}
                fill="low"
                label={t('viewer.next')}
                onPress={() => step(1)}
              />
            </>
          )}
        </View>
      </Overlay>
    </ThemeProvider>
  );
}
