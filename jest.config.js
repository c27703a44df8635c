const UNCOMPILED = [
  "(@|jest-|lucide-)?react-native",
  "@?expo",
  "standard-navigation",
  "@shopify",
  "@exodus",
  "ensure-string",
  "uuid",
  "@reduxjs",
  "immer",
  "react-redux"
];

// The real route tree, once as each phone. Vitest cannot load React Native's sources.
module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/phone/*.test.ts"],
    setupFiles: ["<rootDir>/tests/phone/nativeModules.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "/billing/provider$": "<rootDir>/tests/phone/storeModule.ts"
    },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } }
      ],
      "\\.mjs$": ["babel-jest", { presets: ["babel-preset-expo"] }]
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      "/@react-native/babel-preset/"
    ]
  }))
};
