export const shares = {
  errors: {},
};
