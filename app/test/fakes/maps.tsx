export function createFakeMaps() {
  return { MapView: () => null };
}
