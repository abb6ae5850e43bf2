const { fork } = require('node:child_process');
const process = require('node:process');

/** Jest's global setup. The server is made of ES modules, which Jest cannot load, so it gets its own process. */
module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  const serverDetails = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  process.env.TEST_SERVER_DETAILS = JSON.stringify(serverDetails);
};
