export const SAFETY_PAYLOAD_SCHEMAS = {};

export const SAFETY_CACHE_SCHEMAS = {};
