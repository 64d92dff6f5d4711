const { rmSync } = require('node:fs');

module.exports = () => {
  globalThis.demoServer.kill();
  rmSync(process.env.NATIVE_STYLES_DIR, { recursive: true, force: true });
};
