const { fork } = require('node:child_process');

module.exports = async function startServerProcess() {
  const serverProcess = fork(require.resolve('@airfield/testing/server/testServerProcess'), { execArgv: [] });
  globalThis.serverProcess = serverProcess;
  process.env.SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`the test server exited with code ${exitCode}`)),
    );
  });
};
