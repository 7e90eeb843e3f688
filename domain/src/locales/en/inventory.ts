export const inventory = {
  errors: {},
};
