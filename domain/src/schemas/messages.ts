export const MESSAGE_PAYLOAD_SCHEMAS = {};

export const MESSAGE_CACHE_SCHEMAS = {};
