export function useGuardUnreadCount(): number {
  return 0;
}

export function useControlUnreadCount(): number {
  return 0;
}
