export const tasks = {
  operations: {},
  errors: {},
};
