export function useInterruptedForm() {}
