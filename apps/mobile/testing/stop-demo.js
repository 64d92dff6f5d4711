module.exports = () => void globalThis.demoServer.kill();
