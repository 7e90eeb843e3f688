export function OpenEventsPanel() {
  return null;
}
