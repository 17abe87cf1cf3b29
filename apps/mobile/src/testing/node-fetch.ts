// Loaded before the preset, which replaces `fetch` with one that needs a phone.
export const nodeFetch = globalThis.fetch;
