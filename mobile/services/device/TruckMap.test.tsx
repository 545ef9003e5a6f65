import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { TruckMap } from './TruckMap';

const ALZIRA = { id: 'a', lat: 39, lng: -0.5, title: '4821 MKD', caption: '2 minutes ago' };
const LYON = { id: 'b', lat: 46, lng: 4.5, title: '7305 LRB', caption: '1 hour ago' };

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
const onOpen = jest.fn();

function renderReadyMap(pins) {
  render(<TruckMap pins={pins} onOpen={onOpen} />);
  fireEvent(screen.root, 'mapReady', { nativeEvent: {} });
}

test('sends no camera command before the map is ready', () => {
  render(<TruckMap pins={[ALZIRA]} onOpen={onOpen} />);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('fits the region to all pins when a truck is added', () => {
  renderReadyMap([ALZIRA]);
  screen.rerender(<TruckMap pins={[ALZIRA, LYON]} onOpen={onOpen} />);
  expect(animateToRegion).toHaveBeenLastCalledWith({
    latitude: 42.5,
    longitude: 2,
    latitudeDelta: expect.closeTo(9.8),
    longitudeDelta: expect.closeTo(7),
  });
});

test('keeps the region when a truck only moves', () => {
  renderReadyMap([ALZIRA]);
  animateToRegion.mockClear();
  screen.rerender(<TruckMap pins={[{ ...ALZIRA, lat: 40 }]} onOpen={onOpen} />);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("a press on a marker's callout opens its pin", () => {
  renderReadyMap([ALZIRA]);
  fireEvent(screen.UNSAFE_getByType(Marker), 'calloutPress');
  expect(onOpen).toHaveBeenCalledWith(ALZIRA.id);
});
