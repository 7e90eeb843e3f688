export const TASK_PAYLOAD_SCHEMAS = {};

export const TASK_CACHE_SCHEMAS = {};
