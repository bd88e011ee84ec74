import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["*/tests/**"];

/** Lets a workspace's source import no workspace but `common`, and none of `forbiddenImports`. */
const defineBoundary = (workspace, forbiddenImports = []) => ({
  files: [`${workspace}/**/*.{ts,tsx}`],
  ignores: TEST_FILES,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: ["@chalkline/*", "!@chalkline/common", ...forbiddenImports] },
    ],
    "import-x/no-relative-packages": "error",
  },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "dev/.data", "app/android", "app/ios"]),
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
      "import-x/order": [
        "error",
        {
          groups: [
            "builtin",
            ["external", "internal"],
            "parent",
            ["sibling", "index"],
          ],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
    },
  },
  {
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{app,frontend}/src/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXText[value=/[A-Za-z]/]",
          message: "Text belongs in common/src/translations.",
        },
        {
          selector:
            "JSXAttribute[name.name=/[sS]tyle$/] Property > Literal.value",
          message: "A constant style belongs in a style module.",
        },
      ],
    },
  },
  defineBoundary("app"),
  defineBoundary("frontend", ["@app/*"]),
  defineBoundary("server", ["@app/*"]),
  defineBoundary("common", [
    "@app/*",
    "node:*",
    "/react",
    "/react-*",
    "/expo",
    "/expo-*",
  ]),
);
