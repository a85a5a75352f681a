const { mergeConfig } = require('@react-native/metro-config');

// A debug build asks Metro for `index`. With this folder as the root, that is the entry beside this file.
module.exports = mergeConfig(require('../../mobile/metro.config'), { projectRoot: __dirname });
