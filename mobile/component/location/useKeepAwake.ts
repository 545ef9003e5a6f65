export function useKeepAwake(_isOn: boolean) {}
