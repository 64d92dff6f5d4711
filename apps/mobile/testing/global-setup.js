const { execFileSync, spawn } = require('node:child_process');
const { mkdtempSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** The real server with the sample company. Resolves to its address. */
const startDemo = () =>
  new Promise((resolve, reject) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'demo'], {
      cwd: join(__dirname, '../../..'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    globalThis.demoServer = server;
    process.on('exit', () => server.kill());
    server.on('exit', (status) => reject(new Error(`The demo server stopped with status ${status}.`)));
    server.stdout.on('data', (output) => {
      const [, url] = /Listening on (\S+)/.exec(output) ?? [];
      if (url) resolve(url);
    });
  });

/** Compiles the class names as Metro does for a phone, so that the tests render with the real styles. */
function compileStyles(platform, folder) {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  writeFileSync(join(folder, `${platform}.json`), JSON.stringify(styles));
}

module.exports = async () => {
  const demo = startDemo();
  process.env.NATIVE_STYLES_DIR = mkdtempSync(join(tmpdir(), 'fam-styles-'));
  for (const platform of ['ios', 'android']) compileStyles(platform, process.env.NATIVE_STYLES_DIR);
  process.env.DEMO_URL = await demo;
};
