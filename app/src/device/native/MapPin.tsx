import type {Position} from '@crewline/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';

const METRES_PER_DEGREE = 111_000;
const LEAST_SPAN_M = 400;
const MOST_SPAN_M = 50_000;

/** A still picture: touches pass through it, so the page scrolls. */
export function MapPin({
  position: {lat, lng, accuracyM},
}: {
  position: Position;
}): ReactNode {
  const coordinate = {latitude: lat, longitude: lng};
  const span =
    Math.min(Math.max(accuracyM * 4, LEAST_SPAN_M), MOST_SPAN_M) /
    METRES_PER_DEGREE;
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <MapView
        style={StyleSheet.absoluteFill}
        region={{...coordinate, latitudeDelta: span, longitudeDelta: span}}
        liteMode
        toolbarEnabled={false}>
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}
