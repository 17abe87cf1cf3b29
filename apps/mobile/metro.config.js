const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
if (process.env.METRO_WORKERS) config.maxWorkers = Number(process.env.METRO_WORKERS);

// NativeWind's default rem of 14 would shrink every size, touch targets included, on phones.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
