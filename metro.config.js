const {readFileSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build settings are inlined into cached modules, so each combination needs its own cache.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
].join();

config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/](node_modules|dist)[\\/]/,
  /[\\/]test-results[\\/]/,
];

config.server.enhanceMiddleware = middleware => (request, response, next) => {
  if (!/^\/preview\/?(\?|$)/.test(request.url)) {
    return middleware(request, response, next);
  }
  response.setHeader('Content-Type', 'text/html');
  response.end(readFileSync(path.join(__dirname, 'dev/preview/index.html')));
};

module.exports = config;
