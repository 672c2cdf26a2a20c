import {
  positionIn,
  type LocationAnswer as Place,
  type Position,
} from '@crewline/domain';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {IconDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useDevice} from '../../../contexts/DeviceContext';
import {useOpenLink} from '../../../components/feedback/useOpenLink';
import {usePositionWords} from '../../../hooks/words/usePositionWords';
import {dotted} from '../../../lib/lists';

function mapLink({lat, lng}: Position): string {
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`,
  });
}

function Pin({
  position,
  isPaper,
}: {
  position: Position;
  isPaper: boolean;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const {MapPin} = useDevice().views;
  const openLink = useOpenLink();
  const {coordinates, accuracy} = usePositionWords(position);

  if (isPaper) return <Text>{dotted(coordinates, accuracy)}</Text>;
  return (
    <Touchable
      className="mt-1 overflow-hidden rounded-xl bg-tint"
      onPress={() => openLink(mapLink(position))}>
      {MapPin && (
        <View className="h-40">
          <MapPin position={position} />
        </View>
      )}
      <View className="flex-row items-center gap-3 p-3">
        <IconDisc as={MapPinIcon} fill="card" />
        <View className="flex-1">
          <Text>{coordinates}</Text>
          <Text variant="detail" tone="soft">
            {accuracy}
            {' • '}
            <Text variant="detailLabel" tone="action">
              {t('answers.openMap')}
            </Text>
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function LocationAnswer({
  value,
  medium,
}: {
  value: Place;
  medium: {isPaper: boolean};
}): ReactNode {
  const position = positionIn(value);
  return (
    <>
      {Boolean(value.description) && (
        <Text selectable>{value.description}</Text>
      )}
      {position && <Pin position={position} isPaper={medium.isPaper} />}
    </>
  );
}
