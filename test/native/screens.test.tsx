import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DriverNavigator } from '@/app/DriverNavigator';
import { OfficeNavigator } from '@/app/OfficeNavigator';
import { Providers } from '@/app/Providers';
import { Root } from '@/app/Root';
import { i18n } from '@/i18n/i18n';
import { createApp, createSignedInApp } from './createApp';
import { createScenario, type Scenario } from './createScenario';
import { loadNativeStyles } from './loadNativeStyles';
import { flushUpdates, renderNative } from './renderNative';
import { DRIVER_CASES, OFFICE_CASES, SUPERVISOR_CASES } from './screenCases';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));

const ROLES = [
  { role: 'driver', Navigator: DriverNavigator, cases: DRIVER_CASES },
  { role: 'office', Navigator: OfficeNavigator, cases: OFFICE_CASES },
  { role: 'supervisor', Navigator: OfficeNavigator, cases: SUPERVISOR_CASES },
] as const;

const consoleError = jest.spyOn(console, 'error');
let scenario: Scenario;

loadNativeStyles();

beforeAll(async () => {
  scenario = await createScenario();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

// Ends the double-tap guard of the last press.
afterEach(() => act(async () => void jest.runOnlyPendingTimers()));

const findAllByText = (text: string | RegExp) =>
  screen.findAllByText(text, { exact: false, includeHiddenElements: true });

describe('before sign-in', () => {
  beforeEach(() =>
    renderNative(
      <Providers {...createApp(scenario.company.http)}>
        <Root />
      </Providers>,
    ),
  );

  test('the app opens on the sign-in form', () => {
    expect(screen.getByLabelText(i18n.t('auth.companyCode'))).toBeOnTheScreen();
  });

  test("the primary button's classes resolve to a native style", () => {
    const button = screen.getByRole('button', { name: i18n.t('auth.submit') });
    expect(button).toHaveStyle({ minHeight: 64, backgroundColor: '#ffc61a' });
  });
});

describe.each(ROLES)('$role', ({ role, Navigator, cases }) => {
  const navigation = createNavigationContainerRef();

  beforeEach(async () => {
    const { company } = scenario;
    await renderNative(
      <Providers {...await createSignedInApp(company.http, company[role].login)}>
        <NavigationContainer ref={navigation}>
          <Navigator />
        </NavigationContainer>
      </Providers>,
    );
  });

  test('every route has a case', () => {
    const {
      routeNames: stackRoutes,
      routes: [home],
    } = navigation.getRootState();
    const coveredRoutes = [home.name, ...cases.map(({ route }) => route)];
    expect(new Set(coveredRoutes)).toEqual(new Set([...stackRoutes, ...home.state.routeNames]));
  });

  for (const { route, status, params, press, expected } of cases) {
    test(`renders ${[route, status, press].filter(Boolean).join(', ')}`, async () => {
      const consignmentId = status && scenario.consignmentIds[status];
      act(() => navigation.navigate(route, consignmentId ? { ...params, consignmentId } : params));
      await flushUpdates();
      if (press) fireEvent.press(await screen.findByText(press));
      const [match] = await findAllByText(expected);
      await flushUpdates();

      expect(match).toBeOnTheScreen();
      expect(consoleError).not.toHaveBeenCalled();
    });
  }
});
