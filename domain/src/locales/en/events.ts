export const events = {
  operations: {},
  errors: {},
};
