import NetInfo from '@react-native-community/netinfo';

/** Says when our server comes within reach or leaves it. A hint only: it errs both ways. */
export function watchCoverage(apiUrl: string, onChange: (reachable: boolean) => void) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // A Wi-Fi portal also answers 200, but with a page.
    reachabilityTest: async ({ ok, headers }) =>
      ok && /json/.test(headers.get('content-type') ?? ''),
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}
