export const EVENT_PAYLOAD_SCHEMAS = {};

export const EVENT_CACHE_SCHEMAS = {};
