export function NotificationPrompt() {
  return null;
}
