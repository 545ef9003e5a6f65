import NetInfo from '@react-native-community/netinfo';

/** Call once, before `watchCoverage`: `NetInfo.configure` drops every existing listener. */
export function configureCoverageProbe(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // A Wi-Fi portal also answers 200, but with a page.
    reachabilityTest: async ({ ok, headers }) =>
      ok && /json/.test(headers.get('content-type') ?? ''),
  });
}

/** Says when our server comes within reach or leaves it. A hint only: it errs both ways. */
export function watchCoverage(onChange: (reachable: boolean) => void) {
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}
