export const APP_ORIGIN = "http://127.0.0.1:8173";

/** `npm run build:test` points the app at this address. */
export const LIVE_ORIGIN = "ws://127.0.0.1:8174";
