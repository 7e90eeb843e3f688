export const EVENT_OPERATION_HANDLERS = {};
