const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');

const ICON_PACKAGE = require.resolve('@react-native-vector-icons/material-design-icons/package.json');

/** Adds the preview's page and the fonts that the phone projects ship as assets. */
function servePreviewFiles(bundleMiddleware) {
  return connect()
    .use(serveStatic(path.join(__dirname, 'public')))
    .use('/fonts', serveStatic(path.join(__dirname, '../../src/assets/fonts')))
    .use('/fonts', serveStatic(path.join(path.dirname(ICON_PACKAGE), 'fonts')))
    .use(bundleMiddleware);
}

module.exports = { servePreviewFiles };
