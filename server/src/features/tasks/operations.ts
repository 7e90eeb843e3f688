export const TASK_OPERATION_HANDLERS = {};
