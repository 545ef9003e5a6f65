/** Expo writes `EXPO_PUBLIC_API_URL` into the bundle when it is built. */
export function apiUrl(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again");
  return address;
}
