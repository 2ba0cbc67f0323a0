import type { Point } from '@fluebook/contract';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { usePalette } from '../../../theme';
import type { JobMapProps } from '../location';
import { regionAround } from './mapRegion';

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

export function JobMap({ label, destination, position, route }: JobMapProps) {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const region = regionAround([
    destination,
    position ?? destination,
    ...(route ?? []),
  ]);
  const [initialRegion] = useState(region);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (ready) {
      map.current?.animateToRegion({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      });
    }
  }, [ready, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      style={styles.frame}
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        onMapReady={() => setReady(true)}
        toolbarEnabled={false}
        importantForAccessibility="no-hide-descendants"
        style={StyleSheet.absoluteFill}
      >
        {route && route.length > 1 && (
          <Polyline
            coordinates={route.map(toLatLng)}
            strokeColor={palette.brand}
            strokeWidth={4}
          />
        )}
        <Marker coordinate={toLatLng(destination)} pinColor={palette.brand} />
        {position && (
          <Marker coordinate={toLatLng(position)} anchor={{ x: 0.5, y: 0.5 }}>
            <View
              style={[
                styles.engineer,
                {
                  backgroundColor: palette.brand,
                  borderColor: palette.surface,
                },
              ]}
            />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map frames itself, so a drag across it scrolls the screen instead.
  frame: { flex: 1, pointerEvents: 'box-only' },
  engineer: { width: 22, height: 22, borderRadius: 11, borderWidth: 3 },
});
