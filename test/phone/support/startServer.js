const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Runs the dev server outside Jest's module system. It exits when Jest does. */
module.exports = async () => {
  const server = fork(require.resolve('./server.mts'), { execArgv: ['--import', 'tsx'] });
  const [port] = await once(server, 'message');
  process.env.PHONE_SERVER_PORT = port;
  server.unref();
  server.channel.unref();
};
