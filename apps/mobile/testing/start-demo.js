const { spawn } = require('node:child_process');
const { join } = require('node:path');

/** Starts the real server with the sample company, for every test. Its address is in `DEMO_URL`. */
module.exports = () =>
  new Promise((resolve, reject) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'demo'], {
      cwd: join(__dirname, '../../..'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    globalThis.demoServer = server;
    server.on('exit', (status) => reject(new Error(`The demo server stopped with status ${status}.`)));
    server.stdout.on('data', (output) => {
      const [, url] = /Listening on (\S+)/.exec(output) ?? [];
      if (url) resolve((process.env.DEMO_URL = url));
    });
  });
