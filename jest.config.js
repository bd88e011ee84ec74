import { createRequire } from "node:module";

const requireFromApp = createRequire(
  new URL("app/package.json", import.meta.url),
);

const SOURCE_PATTERN = "\\.m?[jt]sx?$";
const APP_ALIAS = { "^@app/(.*)$": "<rootDir>/app/src/$1" };
const ES_MODULE_PACKAGES =
  "uuid|csv-stringify|fast-check|pure-rand|d3-|internmap";
const REACT_NATIVE_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|color";

const createNodeProject = (name, testMatch) => ({
  displayName: name,
  testMatch,
  transform: {
    [SOURCE_PATTERN]: [
      "@swc/jest",
      {
        jsc: {
          target: "es2022",
          transform: { react: { runtime: "automatic" } },
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  moduleNameMapper: APP_ALIAS,
});

const createPhoneProject = (platform) => {
  const {
    watchPlugins: _,
    maxWorkers: __,
    passWithNoTests: ___,
    ...preset
  } = requireFromApp(`jest-expo/${platform}/jest-preset`);
  const {
    "\\.[jt]sx?$": [transformer, babelOptions],
    ...assetTransforms
  } = preset.transform;
  return {
    ...preset,
    displayName: platform,
    testMatch: ["<rootDir>/app/tests/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: {
      ...assetTransforms,
      [SOURCE_PATTERN]: [
        transformer,
        { caller: babelOptions.caller, configFile: "./app/babel.config.js" },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...APP_ALIAS,
      // Their Node builds, so that the screens reach a real server.
      ...Object.fromEntries(
        ["axios", "ws", "fflate"].map((name) => [
          `^${name}$`,
          requireFromApp.resolve(name),
        ]),
      ),
    },
    setupFilesAfterEnv: ["<rootDir>/app/tests/support/setup.ts"],
  };
};

export default {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    createNodeProject("node", [
      "<rootDir>/{common,dev,server}/tests/**/*.test.ts",
      "!**/tests/release/**",
    ]),
    {
      ...createNodeProject("web", [
        "<rootDir>/{frontend/tests,server/tests/release}/**/*.test.ts",
      ]),
      globalSetup: "<rootDir>/dev/testing/buildRelease.js",
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
