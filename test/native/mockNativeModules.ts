// jest-expo mocks the native side of Expo's modules. These libraries are not Expo's.

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual('react');
  class WebView extends Component {
    injectJavaScript() {}
    render = () => createElement('WebView', this.props);
  }
  return { WebView };
});

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render = () => createElement('MapView', this.props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
