export const devices = {
  errors: {
    device_in_use: 'Someone is signed in on this device. It passes to the next person who signs in on it.',
  },
};
