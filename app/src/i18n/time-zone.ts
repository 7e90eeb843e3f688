export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function formatTimeZone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}
