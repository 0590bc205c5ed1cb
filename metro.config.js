const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// .dev/ holds logs and build output, which change all the time and are never imported.
module.exports = mergeConfig(defaultConfig, {
  resolver: {blockList: [defaultConfig.resolver.blockList, /[/\\]\.dev[/\\]/].flat()},
});
