import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { DriverNavigator } from '@/app/DriverNavigator';
import { Providers } from '@/app/Providers';
import { haulierOnFake } from '../phone/haulier';
import { createSignedInApp } from './createApp';
import { loadNativeStyles } from './loadNativeStyles';
import { flushUpdates, renderNative } from './renderNative';

// In a browser expo-image-picker always grants the camera and never has a pending result.
jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///cache/photo.jpg', width: 800, height: 600 };
const DENIED_MESSAGE = 'The camera is not allowed.';

const navigation = createNavigationContainerRef();
const renderImage = jest.fn();
let app: Awaited<ReturnType<typeof createSignedInApp>>;

loadNativeStyles();

const renderApp = () =>
  renderNative(
    <Providers {...app}>
      <NavigationContainer ref={navigation}>
        <DriverNavigator />
      </NavigationContainer>
    </Providers>,
  );

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
  // Ends the double-tap guard.
  await act(async () => void jest.runOnlyPendingTimers());
}

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue({ renderAsync: renderImage, release() {} });
});

beforeEach(async () => {
  const company = await haulierOnFake();
  const consignmentId = await company.newJob();
  app = await createSignedInApp(company.http, company.driver.login);
  await renderApp();
  act(() => navigation.navigate('AddReservation', { consignmentId }));
  await pressText('Other reason');
  fireEvent.changeText(screen.getByLabelText('Details'), 'Torn sheet');
});

describe('with camera permission denied', () => {
  beforeEach(() => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  });

  test('"Take photo" shows guidance instead of the camera', async () => {
    await pressText('Take photo');
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('the guidance opens the system settings', async () => {
    const openSettings = jest.spyOn(app.device.links, 'openSettings').mockResolvedValue();
    await pressText('Take photo');
    await pressText(DENIED_MESSAGE);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('after the app is killed with the camera open', () => {
  beforeEach(async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [PHOTO] });
    await pressText('Take photo');
    screen.unmount();
  });

  test('the form is restored with the photo', async () => {
    renderImage.mockResolvedValue({ ...PHOTO, saveAsync: async () => PHOTO, release() {} });
    jest.spyOn(app.device.files, 'readUri').mockResolvedValue(Uint8Array.of(0xff, 0xd8, 0xff));
    await renderApp();

    expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Torn sheet')).toBeOnTheScreen();
  });

  test('the form is restored even if the photo cannot be read', async () => {
    renderImage.mockRejectedValue(new Error('File not found'));
    await renderApp();

    expect(await screen.findByDisplayValue('Torn sheet')).toBeOnTheScreen();
  });
});
