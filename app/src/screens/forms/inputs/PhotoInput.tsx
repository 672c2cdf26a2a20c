import {LIMITS} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useIsUnderWay} from '../../../hooks/data/useDrafts';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {idsIn} from '../../../core/outbox/storage/imageIds';
import {useTheme} from '../../../themes/ThemeProvider';
import {Question} from '../components/Question';
import {useReadInputs} from '../hooks/useReadInputs';
import type {InputProps} from './inputProps';
import {PhotoTile} from './PhotoTile';

const SOURCES = [
  {source: 'camera', icon: Camera},
  {source: 'gallery', icon: Images},
] as const;

export function PhotoInput({
  question,
  input,
  reading,
  editor,
}: InputProps): ReactNode {
  const {t} = useTranslation('forms');
  const {colors} = useTheme();
  const {key, label} = question.field;
  const ids = idsIn(input);
  const limit = LIMITS.photosPerRecord;
  const read = useReadInputs();
  const room = useWatchedPart(reading, ({photoRoom}) => photoRoom);
  const isAdding = useIsUnderWay(editor, key);
  const adding = useMutation({
    mutationFn: async (source: 'camera' | 'gallery') =>
      editor?.addPhotos(key, source, read),
  });

  function leftOut(reason: 'unreadable' | 'overLimit'): string | undefined {
    const count = adding.data?.[reason];
    return count ? t(`photo.${reason}`, {count, limit}) : undefined;
  }

  return (
    <Question
      {...question}
      aside={
        <>
          {isAdding && (
            <ActivityIndicator
              color={colors.action}
              aria-label={t('photo.adding')}
            />
          )}
          {ids.length + room > 0 && (
            <Text variant="detail" tone="soft">
              {t('count', {used: ids.length, limit: ids.length + room})}
            </Text>
          )}
        </>
      }>
      <View className="flex-row flex-wrap gap-2">
        {ids.map(id => (
          <PhotoTile
            key={id}
            id={id}
            ids={ids}
            title={label}
            onRemove={() => {
              adding.reset();
              editor?.removeImage(id);
            }}
          />
        ))}
        {room > 0 &&
          SOURCES.map(({source, icon}) => (
            <Touchable
              key={source}
              disabled={!editor}
              className="min-h-20 min-w-[31%] grow items-center justify-center gap-1 rounded-xl bg-tint p-2"
              onPress={() => adding.mutate(source)}>
              <Icon as={icon} tone="action" />
              <Text variant="detail" tone="action">
                {t(`photo.${source}`)}
              </Text>
            </Touchable>
          ))}
      </View>
      {room <= 0 && question.problem !== 'too_many_photos' && (
        <Text variant="detail" tone="soft">
          {t(ids.length > 0 ? 'photo.full' : 'photo.fullElsewhere', {limit})}
        </Text>
      )}
      <FieldError message={leftOut('unreadable')} />
      <FieldError message={leftOut('overLimit')} />
      {adding.isError && <FieldError message={t('photo.failed')} />}
    </Question>
  );
}
