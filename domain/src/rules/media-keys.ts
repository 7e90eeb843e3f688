import { MAX_PHOTOS_PER_EVENT } from '../limits.ts';

/** The record that a file belongs to, and through which access to the file is authorised. */
export interface MediaOwner {
  type: 'event' | 'task' | 'reportShare';
  orgId: string;
  id: string;
}

const ID_PATTERN = '([\\w-]{8,64})';

const KEY_PATTERNS: [MediaOwner['type'], RegExp][] = [
  ['event', new RegExp(`^org/${ID_PATTERN}/events/${ID_PATTERN}/[1-${MAX_PHOTOS_PER_EVENT}]\\.jpg$`)],
  ['task', new RegExp(`^org/${ID_PATTERN}/tasks/${ID_PATTERN}/1\\.jpg$`)],
  ['reportShare', new RegExp(`^org/${ID_PATTERN}/report-shares/${ID_PATTERN}/report\\.(?:pdf|csv)$`)],
];

export function buildEventPhotoKey(orgId: string, eventId: string, photoNumber: number): string {
  return `org/${orgId}/events/${eventId}/${photoNumber}.jpg`;
}

export function buildTaskPhotoKey(orgId: string, taskId: string): string {
  return `org/${orgId}/tasks/${taskId}/1.jpg`;
}

/** Returns null if `key` has none of the valid forms. */
export function parseMediaKey(key: string): MediaOwner | null {
  for (const [type, pattern] of KEY_PATTERNS) {
    const [, orgId, id] = pattern.exec(key) ?? [];
    if (orgId !== undefined && id !== undefined) return { type, orgId, id };
  }
  return null;
}
