import { createDevServer } from '../../../dev/server/createDevServer';

const server = createDevServer().listen(0, '127.0.0.1', () => process.send(server.address().port));
process.on('disconnect', () => process.exit());
