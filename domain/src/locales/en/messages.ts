export const messages = {
  operations: {},
  errors: {},
};
