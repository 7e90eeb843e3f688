import type { shares as english } from '../en/shares.ts';

export const shares: typeof english = {
  errors: {},
};
