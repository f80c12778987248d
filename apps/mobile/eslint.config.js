const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { readdirSync } = require("node:fs");
const typescriptEslint = require("typescript-eslint");

/** Each layer imports only from the layers after it. */
const LAYERS = [
  ["navigation"],
  ["features"],
  ["shared"],
  ["stores", "services", "design-system", "i18n"],
  ["domain"],
];
const TYPE_ONLY_MODULES = { navigation: ["./types.ts"], services: ["./api/schema.gen.ts"] };
const INTL_APIS_MISSING_IN_HERMES = [
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "ListFormat",
  "DisplayNames",
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperLayer) => ({
      target: layer.map((name) => `./src/${name}`),
      from: `./src/${upperLayer}`,
      except: TYPE_ONLY_MODULES[upperLayer] ?? [],
    }))
);
const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`],
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/*.gen.ts", "ios", "android", "test-results"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } },
      "import/internal-regex": "^@(test)?/",
      "import/ignore": ["node_modules"],
    },
    rules: {
      // tsc checks these, and they parse every imported module.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "{src,dev}/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    extends: [typescriptEslint.configs.recommendedTypeChecked.slice(1)],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // Event handlers may be async; they handle their own errors.
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
      // An async wrapper turns a synchronous native exception into a rejection.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, { target: ".", from: ["./dev", "./test"] }],
        },
      ],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator"],
      "no-restricted-properties": [
        "error",
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Use a colour from the design system.",
        },
      ],
    },
  },
  { files: ["src/**/*[cC]olors.ts"], rules: { "no-restricted-syntax": "off" } },
]);
