const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SOURCE_DIRECTORY = "apps/mobile/src";
const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**"];

/** For each layer, the layers that it may not import. */
const FORBIDDEN_LAYERS = {
  app: ["adapters"],
  features: ["app", "adapters"],
  components: ["app", "features", "data", "adapters"],
  theme: ["app", "features", "data", "components", "adapters"],
  i18n: ["app", "features", "data", "components", "adapters"],
  data: ["app", "features", "components", "adapters"],
  adapters: ["app", "features"],
  services: ["app", "features", "components", "data", "adapters"],
  domain: ["app", "features", "components", "data", "adapters", "services", "theme", "i18n"],
};

const SHARED_IMPORT_PATTERNS = [
  { group: ["@dev/*", "**/dev/**"], message: "Production code must not import from dev/." },
  { group: ["@/features/*/*"], message: "Import another feature through its index.ts." },
];

const FEATURE_IMPORT_PATTERN = {
  group: ["@/components/*", "@/data/content/*"],
  message: "Import this directory through its index.ts.",
};

const DOMAIN_IMPORT_PATTERN = {
  regex: "^(react|expo|axios|drizzle)",
  message: "domain/ has no React or I/O.",
};

/** Patterns that work in a browser and fail on a phone. */
const PHONE_RESTRICTIONS = [
  [
    "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    "NativeWind drops a function style. Use active: classes.",
  ],
  [
    "JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=/(^| )(grid|space-[xy]-|divide-)/], TemplateElement[value.raw=/(^| )(grid|space-[xy]-|divide-)/])",
    "NativeWind ignores grid, space-* and divide-*. Use flex and gap-*.",
  ],
  [
    "JSXAttribute[name.name='className'] :matches(ConditionalExpression, LogicalExpression) > Literal[value=/(^| )(shadow-|scale-)/]",
    "A conditional shadow-* or scale-* class remounts the children.",
  ],
  [
    "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(Image|ReorderableList|LinearGradient|Keyboard.*View)$/]) > JSXAttribute[name.name=/[cC]lassName$/]",
    "This component drops className. Use style, or an inner View.",
  ],
  [
    "MemberExpression[property.name=/^(formatToParts|toSorted)$/]",
    "Hermes lacks this method or aborts on it.",
  ],
  [
    "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
    "Hermes lacks groupBy. Use groupByKey.",
  ],
  [
    "MemberExpression[object.name='Intl'][property.name=/^(DisplayNames|ListFormat|PluralRules|RelativeTimeFormat|Segmenter)$/]",
    "Hermes lacks this Intl API.",
  ],
  [
    "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
    "Hermes lacks iterator helpers. Spread the iterator into an array.",
  ],
  [
    "MemberExpression[property.name='throwIfAborted']",
    "React Native's AbortSignal lacks throwIfAborted. Read signal.aborted.",
  ],
  [
    "JSXAttribute[name.name=/^onAccessibility(Escape|Tap)$/] > JSXExpressionContainer > Identifier",
    "A phone passes an event that the type omits. Wrap the handler in an arrow function.",
  ],
  [
    "JSXOpeningElement[name.name='View']:has(> JSXAttribute[name.name='role'][value.value=/^(alert|img|progressbar)$/]):not(:has(> JSXAttribute[name.name='accessible']))",
    "VoiceOver ignores the role and label of a View that is not `accessible`.",
  ],
  [
    ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']:matches([left.property.name=/^(length|size)$|(Count|Minor)$/], [left.name=/^count$|(Count|Minor)$/])",
    "This renders 0 outside Text, which is an error on a phone. Compare the number.",
  ],
  ["MemberExpression[object.name='crypto']", "Hermes has no crypto global. Use Services.createId."],
  ["BinaryExpression[left.property.name='OS'][right.value='web']", "Hand a stand-in in through Services."],
].map(([selector, message]) => ({ selector, message }));

module.exports = defineConfig([
  { ignores: ["**/dist*/**", "**/.expo/**", "**/migrations/**", "**/*.generated.*", "apps/server/**"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    // tsc reports these faults, without parsing every imported module again.
    rules: { "import/namespace": "off" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-globals": ["error", "document", "localStorage", "location", "navigator", "window"],
      "no-restricted-syntax": ["error", ...PHONE_RESTRICTIONS],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    files: [`${SOURCE_DIRECTORY}/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            ...SHARED_IMPORT_PATTERNS,
            ...(layer === "features" ? [FEATURE_IMPORT_PATTERN] : []),
            ...(layer === "domain" ? [DOMAIN_IMPORT_PATTERN] : []),
            {
              regex: `^@/(${forbiddenLayers.join("|")})(/|$)`,
              message: `${layer}/ must not import this layer.`,
            },
          ],
        },
      ],
    },
  })),
]);
