import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Circle, Marker, Polygon } from 'react-native-maps';
import { badgesAndDots } from '@books/rules/crowding';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '@books/rules/distance';
import Words from '../components/Words';
import { CENTRED, CORNER, TOUCH } from '../theme';
import { themedStyles, usePalette } from '../theme/usePalette';

/** On Android the map crashes without a key. */
export const canDrawMap = () =>
  Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);

const toNative = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const pointOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

const regionOf = ({ centre, metresAcross }) => ({
  ...toNative(centre),
  latitudeDelta: metresAcross / METRES_PER_DEGREE,
  longitudeDelta: metresAcross / metresPerDegreeEast(centre.lat),
});

/**
 * The map moves whenever `view` ({centre, metresAcross}) is a new object. `range` is a circle,
 * `pins` are neighbours, and `spot` ({centre, name, corners?}) is one marked place, which `onPick` moves.
 */
export default function AreaMap({ name, view, range, pins = [], onPinPress, spot, onPick }) {
  const palette = usePalette();
  const styles = useStyles();
  const map = useRef(null);
  const shade = { strokeColor: palette.accent, strokeWidth: 2, fillColor: palette.mapShade };
  const pick = onPick && ((event) => onPick(pointOf(event)));

  const { width } = useWindowDimensions();
  const [metresAcross, setMetresAcross] = useState(view.metresAcross);
  const { badges, dots } = useMemo(
    () => badgesAndDots(pins, (TOUCH * metresAcross) / width),
    [pins, metresAcross, width],
  );
  const markerFor = (pin, kind, picture) => (
    <Marker
      key={`${kind} ${pin.id}`}
      coordinate={toNative(pin)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={kind === 'dot' ? 0 : 1}
      accessibilityLabel={pin.name}
      onPress={() => onPinPress(pin.id)}
    >
      <View style={styles[kind]}>{picture}</View>
    </Marker>
  );

  useEffect(() => {
    map.current.animateToRegion(regionOf(view));
  }, [view]);

  return (
    <MapView
      ref={map}
      aria-label={name}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(view)}
      userInterfaceStyle={palette.scheme}
      toolbarEnabled={false}
      onPress={pick}
      onRegionChangeComplete={({ latitude, longitudeDelta }) =>
        setMetresAcross(longitudeDelta * metresPerDegreeEast(latitude))
      }
    >
      {range && <Circle center={toNative(range.centre)} radius={range.metres} {...shade} />}
      {dots.map((pin) => markerFor(pin, 'dot'))}
      {badges.map((pin) =>
        markerFor(
          pin,
          'badge',
          <Words kind="strong" colour="onAction" allowFontScaling={false}>
            {pin.badge}
          </Words>,
        ),
      )}
      {spot?.corners && <Polygon coordinates={spot.corners.map(toNative)} {...shade} />}
      {spot && (
        <Marker
          draggable={Boolean(onPick)}
          accessibilityLabel={spot.name}
          coordinate={toNative(spot.centre)}
          pinColor={palette.brand}
          onDragEnd={pick}
        />
      )}
    </MapView>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: { width: 8, height: 8, borderRadius: CORNER.round, backgroundColor: palette.brand },
  badge: {
    ...CENTRED,
    width: 38,
    height: 38,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.onAction,
    backgroundColor: palette.brand,
  },
}));
