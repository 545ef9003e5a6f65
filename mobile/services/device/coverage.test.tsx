import NetInfo from '@react-native-community/netinfo';
import { configureCoverageProbe, watchCoverage } from './coverage';

function startWatching() {
  const onChange = jest.fn();
  configureCoverageProbe('https://arriero.example');
  watchCoverage(onChange);
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return { onChange, configuration, emitState };
}

test("probes the app's own server instead of the library's default address", () => {
  expect(startWatching().configuration).toMatchObject({
    reachabilityUrl: 'https://arriero.example/health',
    useNativeReachability: false,
  });
});

test.each([
  { status: 200, contentType: 'application/json', expected: true },
  { status: 200, contentType: 'text/html', expected: false },
  { status: 503, contentType: 'application/json', expected: false },
])(
  'a $status $contentType reply is reachable: $expected',
  async ({ status, contentType, expected }) => {
    const response = new Response(null, { status, headers: { 'content-type': contentType } });
    expect(await startWatching().configuration.reachabilityTest(response)).toBe(expected);
  },
);

test('reports known reachability and ignores the null of a pending probe', () => {
  const { onChange, emitState } = startWatching();
  for (const isInternetReachable of [false, null, true]) emitState({ isInternetReachable });
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('a second listener does not reconfigure NetInfo, which would drop the first', () => {
  startWatching();
  jest.mocked(NetInfo.configure).mockClear();
  watchCoverage(jest.fn());
  expect(NetInfo.configure).not.toHaveBeenCalled();
});
