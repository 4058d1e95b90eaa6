const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');
const { createBackupMiddleware } = require('./backupMiddleware');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = createBackupMiddleware;

module.exports = config;
