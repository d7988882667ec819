#!/usr/bin/env node
import {createServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';
import {fail, portFrom, startSimulator} from '../simulator/command';
import {listen} from '../simulator/listen';
import {messageOf} from '../src/services/text/words';

// The browser keeps saved data per port, so a taken port is an error and never a reason to move.
const DEFAULT_PORT = 15259;

const USAGE = `Usage: isokinetic

Serves the app and an instrument simulator on this machine, until it is stopped.

  PORT            the app's port (${DEFAULT_PORT}); the browser keeps saved data per port
  SIMULATOR_PORT  the simulator's port`;

async function serve(): Promise<void> {
  const port = portFrom('PORT') ?? DEFAULT_PORT;
  const files = sirv(fileURLToPath(new URL('./app', import.meta.url)), {dev: true});
  const host = await listen(createServer(files), port).catch(error =>
    fail(
      `Cannot serve on port ${port} (${messageOf(error)}). Free it, or set PORT; saved data stays with its port.`,
    ),
  );
  console.log(`App: http://${host}\n${await startSimulator()}`);
}

const [argument] = process.argv.slice(2);
if (argument === undefined) serve().catch(fail);
else if (argument === '--help' || argument === '-h') console.log(USAGE);
else fail(USAGE);
