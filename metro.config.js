const { getDefaultConfig } = require("expo/metro-config");

const liveUrl = process.env.EXPO_PUBLIC_LIVE_URL ?? "";
if (liveUrl && !(/^wss?:\/\//.test(liveUrl) && URL.canParse(liveUrl))) {
  throw new TypeError(`EXPO_PUBLIC_LIVE_URL must be a ws:// or wss:// URL, got "${liveUrl}"`);
}

const config = getDefaultConfig(__dirname);

// Expo inlines the variable but leaves it out of the cache key, so a build could reuse an old value.
config.cacheVersion += liveUrl;

module.exports = config;
