// Metro turns an imported .bin file into an asset ID. Under Jest the ID is its path, which the fake AssetReader reads.
module.exports = {
	process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
	getCacheKey: (_source, filePath) =>
		require("node:crypto").createHash("sha1").update(filePath).digest("hex"),
};
