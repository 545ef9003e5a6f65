import { useEffect, useEffectEvent, useRef, useState } from 'react';
import MapView, { Marker, type Region } from 'react-native-maps';
import { colors } from '@/utils/colors';
import type { MapPin, MapProps } from './device';

const SPAIN: Region = { latitude: 40.2, longitude: -3.7, latitudeDelta: 10, longitudeDelta: 13 };
const MARGIN = 1.4;
/** A lone truck is shown with the towns around it, not with its street. */
const LEAST_DEGREES = 0.5;

function extentOf(degrees: number[]) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max((most - least) * MARGIN, LEAST_DEGREES)] as const;
}

function regionAround(pins: MapPin[]): Region {
  if (pins.length === 0) return SPAIN;
  const [latitude, latitudeDelta] = extentOf(pins.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extentOf(pins.map(({ lng }) => lng));
  return {
    latitude,
    longitude,
    // MapKit throws on a region larger than the world.
    latitudeDelta: Math.min(latitudeDelta, 180),
    longitudeDelta: Math.min(longitudeDelta, 360),
  };
}

export function TruckMap({ pins, onOpen }: MapProps) {
  const map = useRef<MapView>(null);
  const [isMapReady, setMapReady] = useState(false);
  const fitPins = useEffectEvent(() => map.current?.animateToRegion(regionAround(pins)));

  // A truck that merely moves leaves the view where the user put it.
  const trucks = pins
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => {
    // Android discards camera commands until onMapReady.
    if (isMapReady) fitPins();
  }, [isMapReady, trucks]);

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      initialRegion={regionAround(pins)}
      onMapReady={() => setMapReady(true)}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map(({ id, lat, lng, title, caption }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          description={caption}
          pinColor={colors.brand}
          onCalloutPress={() => onOpen(id)}
        />
      ))}
    </MapView>
  );
}
