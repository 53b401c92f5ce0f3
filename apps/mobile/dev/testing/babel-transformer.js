const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const babelJest = require("babel-jest");

/** These replace the options that babel.config.js gives to the same preset. */
const EXPO_PRESET_OPTIONS = {
  jsxImportSource: "nativewind",
  // A test file loads only the modules that it uses. Test helpers register hooks, so they are eager.
  lazyImports: (specifier) => !specifier.includes("testing"),
  // NativeWind's preset already adds the worklets plugin.
  reanimated: false,
};

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    // As in Metro, `engine` stops the preset from transforming classes and async functions.
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
    presets: [["babel-preset-expo", EXPO_PRESET_OPTIONS]],
    inputSourceMap: false,
  });
}

/** Another Jest worker can read `path` at any time. */
function writeFileAtomically(path, content) {
  const temporaryPath = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, path);
}

/** Returns babel-jest with a second cache, which the projects share. Jest's own cache is per project. */
function createTransformer({ platform }) {
  const platformTransformer = createBabelTransformer(platform);
  const sharedTransformer = createBabelTransformer("ios");

  function transformFile(source, path, options) {
    // `process.env.EXPO_OS` is the only value that the preset inlines differently for iOS and Android.
    if (source.includes("EXPO_OS") || !options.config.cache)
      return platformTransformer.process(source, path, options);

    const cacheKey = sharedTransformer.getCacheKey(source, path, { ...options, configString: "" });
    const cachePath = join(options.config.cacheDirectory, "shared-transforms", cacheKey);
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, "utf8"));
    const result = sharedTransformer.process(source, path, options);
    writeFileAtomically(cachePath, JSON.stringify(result));
    return result;
  }

  return { canInstrument: true, getCacheKey: platformTransformer.getCacheKey, process: transformFile };
}

module.exports = { createTransformer };
