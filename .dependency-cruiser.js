const TEST_FILES = "\\.(test|stories)\\.tsx?$";
const APP_CODE = "^(index\\.ts|(composition|features|shared|db|api|platform|ui|locales|webviews)/)";

function forbidImport(name, from, to) {
	return { name, severity: "error", from: { ...from, pathNot: [TEST_FILES].concat(from.pathNot ?? []) }, to };
}

module.exports = {
	forbidden: [
		forbidImport("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
		forbidImport(
			"features-are-independent",
			{ path: "^features/([^/]+)/" },
			{ path: "^(features|composition)/", pathNot: "^features/$1/" },
		),
		forbidImport("shared-imports-downward", { path: "^shared/" }, { path: "^(features|composition)/" }),
		forbidImport(
			"foundations-import-downward",
			{ path: "^(db|api|platform|ui|locales)/" },
			{ path: "^(shared|features|composition)/" },
		),
		forbidImport(
			"views-do-not-query",
			{ path: "^features/[^/]+/(screens|components)/" },
			{ path: "^db/", dependencyTypesNot: ["type-only"] },
		),
		forbidImport(
			"models-are-pure",
			{ path: "/model/" },
			{
				path: "^(platform|db/repositories)/|/(hooks|services|components|screens)/|^node_modules/(react|react-native|expo[^/]*|axios)/",
				dependencyTypesNot: ["type-only"],
			},
		),
		forbidImport(
			"only-the-entry-imports-native-adapters",
			{ pathNot: "^(index\\.ts|app\\.config\\.ts|platform/native/)" },
			{ path: "^platform/native/" },
		),
		forbidImport(
			"app-imports-no-tooling",
			{ path: APP_CODE },
			{ path: "^(dev|test|e2e|scripts|benchmarks|server)/" },
		),
		forbidImport(
			"webviews-import-no-native-code",
			{ path: "^webviews/" },
			{
				path: "^(features|composition)/|^node_modules/(react-native|expo[^/]*)/",
				dependencyTypesNot: ["type-only"],
			},
		),
		forbidImport(
			"server-imports-only-the-contract",
			{ path: "^(server|api/contract)/", pathNot: "^server/test/" },
			{ pathNot: "^(server|api/contract|node_modules)/", dependencyTypesNot: ["core"] },
		),
	],
	options: {
		doNotFollow: { path: "node_modules|/generated/" },
		exclude: { path: "^(dist|dev/preview/dist|storybook-static)/" },
		tsConfig: { fileName: "tsconfig.json" },
		tsPreCompilationDeps: true,
		enhancedResolveOptions: {
			exportsFields: ["exports"],
			conditionNames: ["import", "require", "node", "default"],
		},
	},
};
