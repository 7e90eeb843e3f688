import type { devices as english } from '../en/devices.ts';

export const devices: typeof english = {
  errors: {
    device_in_use:
      'Auf diesem Gerät ist jemand angemeldet. Es geht an die nächste Person über, die sich darauf anmeldet.',
  },
};
