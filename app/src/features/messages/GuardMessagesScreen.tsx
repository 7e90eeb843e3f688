export function GuardMessagesScreen() {
  return null;
}
