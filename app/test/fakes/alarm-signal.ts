export function createFakeAlarmSignal() {
  return { playSound: jest.fn(async () => undefined), desktopNotifications: null };
}
