/* global require, module, process, __dirname */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's configuration is CommonJS
const { getDefaultConfig } = require('expo/metro-config');

// The address is compiled into the code, and Metro's cache would otherwise go on serving the previous one.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? '' };
