import type {ServerResponse} from 'node:http';
import type {Duplex} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';

export const FAULTS = {
  none: 'No fault',
  slow: 'Slow link',
  dropOnce: 'Drop once',
  loseReply: 'Cut the next command or download',
  down: 'Drop and stay down',
  stall: 'Stall',
  refuse: 'Refuse',
  truncate: 'Truncate downloads',
  garbage: 'Garbage',
} as const;
export type Fault = keyof typeof FAULTS;

export const GARBAGE = '\u0000{"state":<html>';

const BYTES_A_SECOND = {slow: 80, normal: 2_000_000, high: 8_000_000};
const SLOW_REPLY_MS = 300;
const STEP_MS = 10;

/** The Wi-Fi between the app and the instrument, and what is wrong with it. */
export class Link {
  fault: Fault = 'none';
  private readonly sockets = new Set<Duplex>();

  set(fault: Fault): void {
    this.fault = fault === 'dropOnce' ? 'none' : fault;
    if (fault === 'dropOnce' || fault === 'down') this.cut();
  }

  cut(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Whether a request gets through. One that does not is dropped, or left without an answer. */
  async admits(socket: Duplex): Promise<boolean> {
    this.sockets.add(socket);
    socket.once('close', () => this.sockets.delete(socket));
    if (this.fault === 'down') socket.destroy();
    if (this.fault === 'slow') await sleep(SLOW_REPLY_MS);
    return !socket.destroyed && this.fault !== 'stall';
  }

  /** Whether the `loseReply` fault is set. It strikes once, so this also clears it. */
  takeLostReplyFault(): boolean {
    const loses = this.fault === 'loseReply';
    if (loses) this.fault = 'none';
    return loses;
  }

  /** Sends a file at the link's speed. A fault that is set meanwhile takes hold at once. */
  async send(response: ServerResponse, file: Buffer, highSpeed: boolean): Promise<void> {
    const cut = this.takeLostReplyFault();
    const end = cut || this.fault === 'truncate' ? Math.floor(file.length / 2) : file.length;
    // `truncate` announces the shortened length, so that HTTP itself sees nothing wrong.
    response.writeHead(200, {'Content-Length': cut ? file.length : end});
    let bytesDue = 0;
    let before = performance.now();
    for (let sent = 0; sent < end && !response.destroyed;) {
      await sleep(STEP_MS);
      const now = performance.now();
      const speed = this.fault === 'slow' ? 'slow' : highSpeed ? 'high' : 'normal';
      if (this.fault !== 'stall') bytesDue += (BYTES_A_SECOND[speed] * (now - before)) / 1000;
      before = now;
      const next = Math.min(end, Math.floor(bytesDue));
      if (next > sent) response.write(file.subarray(sent, next));
      sent = next;
    }
    if (cut) response.socket?.end();
    else response.end();
  }
}
