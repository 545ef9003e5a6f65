export function NavigatorSection() {
  return null;
}
