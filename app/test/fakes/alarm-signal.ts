export function createFakeAlarmSignal() {
  return {};
}
