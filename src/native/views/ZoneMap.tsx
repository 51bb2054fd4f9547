import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {colors} from '../../theme/colors';
import type {ZoneMapProps} from '../../types/views';

const METERS_PER_LATITUDE_DEGREE = 111_320;
/** The visible span, in zone radii: the circle and a margin around it. */
const SPAN_RADII = 3;
const ZONE_FILL_COLOR = `${colors.primary}26`;

export default function ZoneMap({center, radiusM}: ZoneMapProps) {
  const coordinate = {latitude: center.lat, longitude: center.lng};
  const latitudeDelta = (SPAN_RADII * radiusM) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.lat * Math.PI) / 180);
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        region={{
          ...coordinate,
          latitudeDelta,
          longitudeDelta: Math.min(longitudeDelta, 180),
        }}
        toolbarEnabled={false}
        userInterfaceStyle="light"
        style={StyleSheet.absoluteFill}>
        <Circle
          center={coordinate}
          radius={radiusM}
          fillColor={ZONE_FILL_COLOR}
          strokeColor={colors.primary}
          strokeWidth={2}
        />
        <Marker coordinate={coordinate} pinColor={colors.primary} />
      </MapView>
    </View>
  );
}
