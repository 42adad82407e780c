const { availableParallelism } = require("node:os");
const expoPreset = require("jest-expo/jest-preset");
const { withTypescriptMapping } = require("jest-expo/src/preset/withTypescriptMapping");

// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = ["@10play", "@gorhom", "cookie", "double-metaphone", "open-dyslexic", "stemmer"];
const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const commonOptions = {
	transformIgnorePatterns: [
		expoIgnorePattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES.join("|")}|`),
		...otherIgnorePatterns,
	],
};

module.exports = {
	testTimeout: 120_000,
	// More workers than this could exhaust PostgreSQL's default connection limit.
	maxWorkers: Math.min(4, availableParallelism()),
	workerIdleMemoryLimit: "1500MB",
	projects: [
		// withTypescriptMapping reads the "@/" import prefix from tsconfig.json, as the Expo preset does.
		withTypescriptMapping({
			...commonOptions,
			displayName: "logic",
			testMatch: ["<rootDir>/**/*.test.ts"],
			testPathIgnorePatterns: ["/node_modules/", "<rootDir>/server/"],
		}),
		{
			...commonOptions,
			displayName: "screens",
			preset: "jest-expo",
			testMatch: ["<rootDir>/**/*.test.tsx"],
			transform: { "\\.bin$": "<rootDir>/test/binaryAssetTransformer.js" },
			setupFiles: ["<rootDir>/test/setupNativeLibraries.js", "<rootDir>/test/setupQueryTimers.js"],
			setupFilesAfterEnv: ["<rootDir>/test/setupAsyncTimeout.js"],
		},
		{
			...commonOptions,
			displayName: "server",
			testMatch: ["<rootDir>/server/**/*.test.ts"],
		},
	],
};
