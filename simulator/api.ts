import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import type {WebSocket} from 'ws';
import {Refusal} from '../src/services/instruments/errors';
import {
  CURRENT,
  decodeMessage,
  doneSchema,
  encodeMessage,
  HTTP,
  IDENTITY_PATH,
  offerSchema,
  refusalSchema,
  type Dialect,
  type Resource,
} from '../src/services/instruments/protocol/dialect';
import {dialectOf} from '../src/services/instruments/protocol/variant';
import {identitySchema} from '../src/services/instruments/messages';
import type {SimulatedInstrument} from './instrument';
import {GARBAGE, type Link} from './link';

const KEYPAD_LOCK = 'The instrument is locked at its keypad.';

type Routes<Handler> = Partial<Record<Resource, Handler>>;

function dialectOrCurrent(instrument: SimulatedInstrument): Dialect {
  try {
    return dialectOf(instrument.identity);
  } catch {
    // Any dialect will do: the app sends nothing more once it has failed to read the version.
    return CURRENT;
  }
}

/** Answers the protocol's requests for one instrument, with the faults of its link. */
export class Api {
  private readonly dialect: Dialect;
  private readonly files = new Map<string, Buffer>();

  constructor(
    readonly instrument: SimulatedInstrument,
    private readonly link: Link,
  ) {
    this.dialect = dialectOrCurrent(instrument);
  }

  /** Adds a report, padded with white space to at least `bytes`, and gives its id. */
  addReport(points: number, bytes: number): string {
    const report = this.instrument.addLongReport(points);
    this.files.set(
      report.remoteId,
      Buffer.from(encodeMessage(this.dialect.report, report).padEnd(bytes)),
    );
    return report.remoteId;
  }

  async serve(request: IncomingMessage, response: ServerResponse, url: URL): Promise<void> {
    const {instrument, dialect, link} = this;
    const reply = (status: number, body = ''): void => {
      response
        .writeHead(status, {'Content-Type': 'application/json'})
        .end(link.fault === 'garbage' ? GARBAGE : body);
    };
    const body = await text(request);
    if (!(await link.admits(request.socket))) return;
    if (url.pathname === IDENTITY_PATH)
      return reply(HTTP.ok, encodeMessage(identitySchema, instrument.identity));
    if (!this.namesThisSerial(url)) return reply(HTTP.otherSerial);

    const resource = this.resourceOf(url);
    const highSpeed = url.searchParams.get('speed') === 'high';
    const file = (): Buffer => this.file(url.searchParams.get('id') ?? '', highSpeed);
    const queries: Routes<() => string> = {
      status: () => encodeMessage(dialect.status, instrument.status),
      clock: () => encodeMessage(dialect.clock, {time: new Date(instrument.now).toISOString()}),
      reports: () => encodeMessage(dialect.listing, instrument.listReports()),
      offer: () => encodeMessage(offerSchema, {bytes: file().length}),
    };
    const commands: Routes<() => void> = {
      start: () => instrument.start(),
      pause: () => instrument.pause(),
      stop: () => instrument.stop(),
      plan: () => instrument.takePlan(decodeMessage(dialect.plan, body)),
      clock: () => instrument.setClock(new Date(decodeMessage(dialect.clock, body).time)),
    };
    try {
      if (request.method === 'POST' && Object.hasOwn(commands, resource)) {
        if (link.fault === 'refuse') throw new Refusal(KEYPAD_LOCK);
        commands[resource]?.();
        if (link.takeLostReplyFault()) request.socket.destroy();
        else reply(HTTP.ok, encodeMessage(doneSchema, {done: true}));
      } else if (request.method !== 'GET') reply(405);
      else if (resource === 'file') await link.send(response, file(), highSpeed);
      else if (Object.hasOwn(queries, resource)) reply(HTTP.ok, queries[resource]?.());
      else reply(404);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reply(HTTP.refused, encodeMessage(refusalSchema, {refusal: error.message}));
    }
  }

  isLive(url: URL): boolean {
    return this.namesThisSerial(url) && this.resourceOf(url) === 'live';
  }

  stream(socket: WebSocket): void {
    const stop = this.instrument.watch(status => {
      const {fault} = this.link;
      if (fault !== 'stall')
        socket.send(fault === 'garbage' ? GARBAGE : encodeMessage(this.dialect.status, status));
    });
    socket.on('close', stop).on('error', stop);
  }

  private namesThisSerial(url: URL): boolean {
    return url.searchParams.get('serial') === this.instrument.identity.serial;
  }

  /** A path of the other variant keeps its prefix, and so matches nothing. */
  private resourceOf(url: URL): Resource {
    return url.pathname.replace(this.dialect.prefix, '') as Resource;
  }

  private file(id: string, highSpeed: boolean): Buffer {
    if (this.link.fault === 'refuse') throw new Refusal(KEYPAD_LOCK);
    const report = this.instrument.report(id, highSpeed);
    const file = this.files.get(id) ?? Buffer.from(encodeMessage(this.dialect.report, report));
    this.files.set(id, file);
    return this.link.fault === 'garbage' ? Buffer.alloc(file.length, GARBAGE) : file;
  }
}
