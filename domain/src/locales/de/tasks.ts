import type { tasks as english } from '../en/tasks.ts';

export const tasks: typeof english = {
  operations: {},
  errors: {},
};
