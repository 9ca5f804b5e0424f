const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { addPrintEndpoint } = requireTypeScript('./print-endpoint.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = config;
