export function UrgentSignal() {
  return null;
}
