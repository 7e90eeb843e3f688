export function SosButton() {
  return null;
}
