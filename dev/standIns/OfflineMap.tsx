import * as leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { feature } from 'topojson-client';
import preset from '@arriero/core/tailwindPreset.json';
import type { MapPin, MapProps } from '@/services/device/device';
import 'leaflet/dist/leaflet.css';

const { colors } = preset.theme;
const SPAIN: leaflet.LatLngTuple = [40.2, -3.7];
const LAND = { color: colors.line, weight: 1, fillColor: colors.white, fillOpacity: 1 };
const TRUCK = { radius: 11, color: colors.ink, weight: 3, fillColor: colors.brand, fillOpacity: 1 };

async function countries() {
  const atlas = await (await fetch('/vendor/world-atlas/countries-50m.json')).json();
  return feature(atlas, atlas.objects.countries);
}

function markerOf({ lat, lng, title, caption }: MapPin) {
  const label = Object.assign(document.createElement('div'), { innerText: `${title}\n${caption}` });
  return leaflet
    .circleMarker([lat, lng], { ...TRUCK, pane: 'markerPane' })
    .bindTooltip(label, { permanent: true, interactive: true, direction: 'top', offset: [0, -12] });
}

/** Country outlines from a package, so that no tile server is needed. */
export function OfflineMap({ pins, onOpen }: MapProps) {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<leaflet.Map>(null);
  const open = useEffectEvent(onOpen);
  const fitPins = useEffectEvent(() => {
    map.current?.invalidateSize();
    if (pins.length === 0) return;
    const bounds = leaflet.latLngBounds(pins.map(({ lat, lng }) => [lat, lng]));
    map.current?.fitBounds(bounds, { padding: [80, 70], maxZoom: 7, animate: false });
  });

  useEffect(() => {
    if (!container.current) return;
    const created = leaflet.map(container.current, {
      center: SPAIN,
      zoom: 5,
      zoomSnap: 0.25,
      attributionControl: false,
    });
    const land = leaflet.geoJSON(null, { style: LAND, interactive: false }).addTo(created);
    void countries().then((outlines) => land.addData(outlines));
    const resizes = new ResizeObserver(() => fitPins());
    resizes.observe(container.current);
    map.current = created;
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const markers = pins.map((pin) => markerOf(pin).on('click', () => open(pin.id)));
    markers.forEach((marker) => map.current?.addLayer(marker));
    return () => markers.forEach((marker) => marker.remove());
  }, [pins]);

  const trucks = pins
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => fitPins(), [trucks]);

  return <div ref={container} style={{ flex: 1, zIndex: 0, background: colors.pad }} />;
}
