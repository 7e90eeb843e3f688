export function GuardTasksScreen() {
  return null;
}
