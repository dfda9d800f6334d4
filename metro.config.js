const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', '.dev', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines this value, so a change must invalidate the transform cache.
  cacheVersion: `api-url:${process.env.GEARPROOF_API_URL}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
