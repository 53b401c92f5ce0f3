const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const copyVendorFiles = require("./browser/documents/copy-vendor-files");

copyVendorFiles(__dirname);

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
