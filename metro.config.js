const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The language data in assets/language is loaded as binary assets.
config.resolver.assetExts.push("bin");

module.exports = config;
