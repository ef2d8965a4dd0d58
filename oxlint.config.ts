import { defineConfig, type OxlintOverride } from "oxlint";

/** A server feature may import only from the layers before its own. */
const FEATURE_LAYERS = [
  ["addresses"],
  ["customers"],
  ["ledger", "notifications", "stores", "offers", "purchase-codes"],
  ["raffle"],
  ["kyc", "loans", "credit-line", "deposits"],
  ["applications"],
  ["auth", "repayments", "payouts"],
  ["pos", "home", "activity", "documents", "deletion", "due-work", "live", "audit", "health"],
];

interface ImportBan {
  regex: string;
  message: string;
  allowTypeImports?: boolean;
}

function banWorkspaces(...workspaces: string[]): ImportBan {
  return {
    regex: `^@lending/(${workspaces.join("|")})/`,
    message: "This workspace may not depend on that one. See docs/architecture.md.",
  };
}

const RELATIVE_WORKSPACE_BAN: ImportBan = {
  regex: String.raw`^(\.\./)+(core|server|app|dev|tests|bench)/`,
  message: "Import another workspace by its package name.",
};

const SERVER_BAN = banWorkspaces("app", "dev-server", "dev-app", "tests", "bench");

const APP_BANS: ImportBan[] = [
  banWorkspaces("server", "dev-server", "dev-app", "tests", "bench"),
  {
    regex: "^(zod|@lending/core/api/)",
    allowTypeImports: true,
    message: "Import only types: zod adds 0.6 MB to the bundle.",
  },
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import each icon from lucide-react-native/icons/NAME: the index adds 1.9 MB to the bundle.",
  },
];

const LOCALE_METHODS = ["localeCompare", "toLocaleString", "toLocaleDateString", "toLocaleTimeString"];
const LOCALE_BAN_MESSAGE = "On Hermes, locale data varies by phone. Use the formatters in core.";

function restrictImports(files: string[], bans: ImportBan[]): OxlintOverride {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [RELATIVE_WORKSPACE_BAN, ...bans] }] },
  };
}

const featureOverrides = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) =>
    restrictImports(
      [`server/features/${feature}/**`],
      [
        SERVER_BAN,
        {
          regex: String.raw`^(\.\./)+(features/)?(${FEATURE_LAYERS.slice(layerIndex).flat().join("|")})/`,
          message: `${feature} may import only from earlier FEATURE_LAYERS in oxlint.config.ts.`,
        },
      ],
    ),
  ),
);

export default defineConfig({
  plugins: ["typescript", "unicorn", "oxc", "import", "node", "react"],
  categories: { correctness: "error" },
  rules: {
    eqeqeq: "error",
    "import/no-cycle": "error",
    "node/no-process-env": "error",
    "react/rules-of-hooks": "error",
    "typescript/explicit-function-return-type": ["error", { allowExpressions: true }],
    "typescript/no-explicit-any": "error",
    "typescript/no-misused-promises": "error",
    "typescript/no-non-null-assertion": "error",
    "typescript/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
  },
  overrides: [
    restrictImports(
      ["core/**"],
      [{ regex: "^(@lending/|node:)", message: "core runs on the phone and the server, and does no I/O." }],
    ),
    restrictImports(["server/**"], [SERVER_BAN]),
    restrictImports(
      ["server/db/**", "server/http/**"],
      [SERVER_BAN, { regex: "/features/", message: "db/ and http/ may not depend on a feature." }],
    ),
    ...featureOverrides,
    restrictImports(
      ["app/**"],
      [
        ...APP_BANS,
        { regex: String.raw`^\..*/native/`, message: "Only app/index.ts imports the native adapters." },
      ],
    ),
    restrictImports(["app/index.ts", "app/native/**"], APP_BANS),
    restrictImports(["dev/**"], [banWorkspaces("tests", "bench")]),
    {
      // The `lib` of app/tsconfig.json excludes newer built-ins. It cannot exclude these.
      files: ["app/**", "core/**"],
      excludeFiles: ["**/*.test.ts"],
      rules: {
        "no-restricted-globals": ["error", { name: "Intl", message: LOCALE_BAN_MESSAGE }],
        "no-restricted-properties": [
          "error",
          { property: "toSorted", message: "Hermes may lack toSorted. Sort a copy of the array." },
          ...LOCALE_METHODS.map((property) => ({ property, message: LOCALE_BAN_MESSAGE })),
        ],
      },
    },
    {
      files: ["**/main.ts", "app/index.ts", "dev/app/index.ts", "**/*.config.ts", "tests/**"],
      rules: { "node/no-process-env": "off" },
    },
    {
      files: ["tests/**", "bench/app/**", "**/*.test.ts", "**/*.test.tsx"],
      rules: {
        "react/rules-of-hooks": "off",
        "typescript/explicit-function-return-type": "off",
        "typescript/no-non-null-assertion": "off",
      },
    },
  ],
});
