export function SavedSignatureSection() {
  return null;
}
