import WebSocket from 'ws';
import {Simulator} from '../../../simulator/server';
import {httpDial} from '../instruments/protocol/httpClient';
import {download} from '../platform/download.web';
import {request} from '../platform/request.web';

export const http = {download, request};

// Node 20 has no WebSocket of its own.
globalThis.WebSocket ??= WebSocket;

const undo = [];
afterEach(() => undo.splice(0).forEach(job => job()));

export const afterTest = job => void undo.push(job);

export function dialUntilTestEnds(dial, host) {
  const controller = new AbortController();
  afterTest(() => controller.abort());
  return dial(host, controller.signal);
}

/** The real client, against a simulator on loopback. */
export async function overHttp(build, silenceMs?) {
  const simulator = await new Simulator(build).listen(0);
  afterTest(() => simulator.close());
  const dial = () => dialUntilTestEnds(httpDial(http, silenceMs), simulator.host);
  return {simulator, instrument: simulator.api.instrument, dial};
}
