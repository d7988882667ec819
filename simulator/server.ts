import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {Duplex} from 'node:stream';
import {text} from 'node:stream/consumers';
import {WebSocketServer} from 'ws';
import {z} from 'zod';
import {identitySchema, MOST_REPORT_POINTS} from '../src/services/instruments/messages';
import {messageOf} from '../src/services/text/words';
import {Api} from './api';
import {controlPage} from './controlPage';
import {SimulatedInstrument, type Build} from './instrument';
import {FAULTS, Link, type Fault} from './link';
import {listen} from './listen';

const faultForm = z.object({fault: z.enum(Object.keys(FAULTS) as Fault[])});
const buildForm = identitySchema
  .pick({model: true, firmware: true})
  .extend({highSpeed: z.stringbool().default(false)});
const reportForm = z.object({
  points: z.coerce.number().int().min(0).max(MOST_REPORT_POINTS),
  megabytes: z.coerce.number().min(0).max(25).default(0),
});

/** A browser says which page a request comes from. Only pages on this machine may drive the simulator. */
function isFromThisMachine({headers: {origin}}: IncomingMessage): boolean {
  return origin === undefined || /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/.test(origin);
}

const urlOf = (request: IncomingMessage): URL => new URL(request.url ?? '/', 'http://localhost');

/** A simulated instrument as an HTTP and WebSocket server on loopback, with a control page at `/`. */
export class Simulator {
  readonly link = new Link();
  api: Api;
  /** Address and port, once it listens. */
  host = '';
  private readonly sockets = new WebSocketServer({noServer: true});
  private readonly server = createServer((request, response) => {
    this.serve(request, response).catch(error => {
      if (response.headersSent) response.destroy();
      else
        response
          .writeHead(400, {'Content-Type': 'text/plain; charset=utf-8'})
          .end(messageOf(error));
    });
  }).on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    this.upgrade(request, socket, head).catch(() => socket.destroy());
  });

  constructor(build?: Partial<Build>) {
    this.api = new Api(new SimulatedInstrument(build), this.link);
  }

  async listen(port: number): Promise<this> {
    this.host = await listen(this.server, port);
    return this;
  }

  /** Puts another instrument at the same address. */
  replace(build: Partial<Build>): void {
    this.api.instrument.switchOff();
    this.api = new Api(new SimulatedInstrument(build), this.link);
    this.link.cut();
  }

  close(): void {
    this.api.instrument.switchOff();
    this.link.cut();
    this.server.close().closeAllConnections();
  }

  private async serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!isFromThisMachine(request)) return void response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', request.headers.origin ?? '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Connection', 'close');
    const url = urlOf(request);
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else if (url.pathname === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(controlPage(this.api.instrument, this.link.fault, this.host));
    } else if (url.pathname.startsWith('/control/') && request.method === 'POST') {
      this.control(url.pathname, Object.fromEntries(new URLSearchParams(await text(request))));
      response.writeHead(303, {Location: '/'}).end();
    } else await this.api.serve(request, response, url);
  }

  private control(path: string, form: Record<string, string>): void {
    if (path === '/control/fault') this.link.set(faultForm.parse(form).fault);
    else if (path === '/control/build') this.replace(buildForm.parse(form));
    else if (path === '/control/alarm') this.api.instrument.raiseAlarm();
    else if (path === '/control/report') {
      const {points, megabytes} = reportForm.parse(form);
      this.api.addReport(points, Math.round(megabytes * 1e6));
    } else throw new Error('There is no such control.');
  }

  private async upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const {api} = this;
    if (!isFromThisMachine(request) || !api.isLive(urlOf(request))) socket.destroy();
    else if (await this.link.admits(socket))
      this.sockets.handleUpgrade(request, socket, head, live => api.stream(live));
  }
}
