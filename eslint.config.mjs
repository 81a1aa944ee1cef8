import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const FEATURES = ["discovery", "transfers", "chat", "calls", "savedDevices", "invitations", "pets"];

/** Highest first. A directory imports only from the layers after its own. */
const LAYERS = [
  ["shell"],
  ["connections", "settings", "onboarding"],
  ["background", "sharing"],
  FEATURES,
  ["sessions"],
  ["ui"],
  ["peers", "identity", "i18n"],
  ["protocol", "storage"],
  ["platform"],
  ["common"],
];

const SAME_LAYER_IMPORTS = { chat: ["transfers"] };

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/*",
  "expo-audio",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-picker",
  "expo-keep-awake",
  "expo-localization",
  "expo-media-library",
  "expo-notifications",
  "expo-secure-store",
  "expo-sharing",
  "expo-sqlite",
  "react-native-callkeep",
  "react-native-quick-base64",
  "react-native-tcp-socket",
  "react-native-webrtc",
  "react-native-zeroconf",
  "**/modules/**",
  "**/native/**",
];

const TEST_FILES = ["test/**", "**/*.test.ts", "**/*.jest.{ts,tsx}"];

const APP_RESTRICTIONS = [
  { group: ["**/dev/**", "**/test/**", "node:*"], message: "The app never imports development code." },
  { regex: "^phosphor-react-native$", allowTypeImports: true, message: "Import each icon by its path." },
];
const DEVICE_RESTRICTION = { group: DEVICE_LIBRARIES, message: "Only src/native/ reaches the device." };
const REACT_RESTRICTION = {
  regex: "^(react|react-native|react-i18next|expo)(-.*)?$",
  message: "Services run with no screen mounted. Use React only in components and use*.ts hooks.",
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

function createLayerRules(directory, layerIndex) {
  const allowedDirectories = [directory, ...(SAME_LAYER_IMPORTS[directory] ?? [])];
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((name) => !allowedDirectories.includes(name));
  const patterns = [...APP_RESTRICTIONS, DEVICE_RESTRICTION];
  if (forbiddenDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${forbiddenDirectories.join("|")})/`,
      message: `src/${directory}/ imports only from lower layers.`,
    });
  }
  return [
    restrictImports([`src/${directory}/**`], patterns),
    restrictImports(
      [`src/${directory}/**/*.ts`],
      [...patterns, REACT_RESTRICTION],
      ["**/use*.ts", "src/ui/**"],
    ),
  ];
}

export default defineConfig(
  { ignores: ["**/.expo/", "**/dist/", "ios/", "android/", "screenshots/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptConfigs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "no-restricted-syntax": [
        "error",
        { selector: "TSAsExpression > TSAsExpression", message: "Fix the types instead of casting twice." },
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "Await fc.assert, or the property is not checked.",
        },
      ],
      "no-nested-ternary": "error",
      eqeqeq: "error",
      // tsc and knip check these, without parsing every dependency again.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{app,src,dev,modules,plugins}/**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  restrictImports(["app/**"], [...APP_RESTRICTIONS, DEVICE_RESTRICTION]),
  restrictImports(["index.ts", "src/native/**"], APP_RESTRICTIONS),
  LAYERS.flatMap((layer, layerIndex) => layer.flatMap((name) => createLayerRules(name, layerIndex))),
);
