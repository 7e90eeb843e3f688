export const safety = {
  operations: {},
  errors: {},
};
