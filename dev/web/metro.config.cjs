// Serves the phone bundles and the browser preview. The only module mapping is react-native to react-native-web.
const { mergeConfig } = require('@react-native/metro-config');
const { servePreviewFiles } = require('./previewFiles.cjs');

const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, WEB_RENDERER_MODULES.get(moduleName) ?? moduleName, platform);
}

module.exports = mergeConfig(require('../../metro.config'), {
  resolver: { platforms: ['web', 'ios', 'android'], resolveRequest },
  server: { enhanceMiddleware: servePreviewFiles },
});
