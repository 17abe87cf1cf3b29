const { once } = require('node:events');

module.exports = async () => {
  globalThis.testApi.kill();
  await once(globalThis.testApi, 'exit');
};
