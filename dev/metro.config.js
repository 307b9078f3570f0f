const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { createCloudMiddleware } = require('tsx/cjs/api').require(
  './cloud/middleware.ts',
  __filename,
);

const root = dirname(__dirname);

// Expo serves the page and its icons only from a folder inside the project it runs.
cpSync(join(root, 'public'), join(__dirname, 'public'), { recursive: true });

const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

const standInCloud = createCloudMiddleware();
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  standInCloud(request, response, () => metro(request, response, next));

module.exports = config;
