import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';

// The browser keeps saved data per port, so a taken port is an error and never a reason to move.
const DEFAULT_PORT = 15259;
const HOST = '127.0.0.1';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const port = Number(process.env.PORT || DEFAULT_PORT);
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail(`PORT must be a whole number up to 65535, not "${process.env.PORT}".`);
}

const server = createServer(sirv(fileURLToPath(new URL('./app', import.meta.url)), {dev: true}));
server.on('error', error => {
  fail(
    `Cannot serve on port ${port} (${error.message}). Free it, or set PORT; saved data stays with its port.`,
  );
});
server.listen(port, HOST, () => {
  console.log(`App: http://${HOST}:${(server.address() as AddressInfo).port}`);
});
