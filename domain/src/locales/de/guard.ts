import type { guard as english } from '../en/guard.ts';

export const guard: typeof english = {};
