export function createFakeCharts() {
  return {};
}
