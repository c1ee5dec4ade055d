const { getDefaultConfig } = require('expo/metro-config');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

// Xcode and Gradle bundle with `expo export:embed`. `expo export` only checks that the app bundles.
if (process.argv.includes('export:embed') && !serverUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, received ${serverUrl}`);
}

const config = getDefaultConfig(__dirname);
// Babel inlines the URL, so a cached transform would keep that of an earlier build.
config.cacheVersion = `${config.cacheVersion}:${serverUrl}`;

module.exports = config;
