import type { devices as english } from '../en/devices.ts';

export const devices: typeof english = {
  errors: {},
};
