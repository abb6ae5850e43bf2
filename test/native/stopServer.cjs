/** Jest's global teardown. */
module.exports = function stopServer() {
  globalThis.serverProcess.kill();
};
