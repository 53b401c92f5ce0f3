const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { assertApiUrl } = require("./assert-api-url");

// app.config.ts cannot hold this check, because NativeWind also evaluates it for the browser preview's export.
assertApiUrl(process.env);

module.exports = withNativeWind(getDefaultConfig(__dirname), { input: "./global.css", inlineRem: 16 });
