export const devices = {
  errors: {},
};
