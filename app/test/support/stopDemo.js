module.exports = () => {
  globalThis.demoServer.kill();
};
