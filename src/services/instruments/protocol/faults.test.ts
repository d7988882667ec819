import {once} from 'node:events';
import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {listen} from '../../../../simulator/listen';
import {afterTest, dialUntilTestEnds, http, overHttp} from '../../testing/network';
import {BadReply, LinkError, Refusal, TooLarge, WrongInstrument} from '../errors';
import {httpDial} from './httpClient';

const NORMAL = {highSpeed: false};
const get = (client, onProgress = jest.fn(), id = '1') =>
  client.downloadReport(id, NORMAL, onProgress);
const watching = client =>
  new Promise(resolve => {
    const ended = client.watchStatus(() => resolve({ended})).catch(error => error);
  });

describe.each([
  ['current', {}],
  ['legacy', {model: 'velocityProfile', firmware: '2019.7'}],
])('%s variant', (_, build) => {
  async function connected(silenceMs?) {
    const {simulator, dial} = await overHttp(build, silenceMs);
    const client = await dial();
    return {simulator, client, dial, set: fault => simulator.link.set(fault)};
  }
  /** Sets a fault once the first bytes of a download have come. */
  function midDownload({client, set}, fault) {
    set('slow');
    let armed = true;
    return get(client, ({bytesDone}) => {
      if (bytesDone > 0 && armed) set(fault);
      armed &&= bytesDone === 0;
    });
  }

  test('slow: a download that keeps moving outlasts the timeout', async () => {
    const {client, set} = await connected(1500);
    set('slow');
    const report = await get(client, ({bytesDone}) => bytesDone > 130 && set('none'));
    expect(report.points).toHaveLength(8);
  });

  test('drop once: cuts the live link and the download, and the next attempt works', async () => {
    const made = await connected();
    const {ended} = await watching(made.client);
    await expect(midDownload(made, 'dropOnce')).rejects.toBeInstanceOf(LinkError);
    expect(await ended).toBeInstanceOf(LinkError);
    expect((await get(made.client)).points).toHaveLength(8);
  });

  test('a lost reply: the command has still been carried out', async () => {
    const {client, set} = await connected();
    set('loseReply');
    await expect(client.start()).rejects.toBeInstanceOf(LinkError);
    expect(await client.getStatus()).toMatchObject({state: 'sampling', run: 1});
  });

  test('down: nothing gets through', async () => {
    const {client, set, dial} = await connected();
    set('down');
    for (const call of [dial, () => get(client), () => client.watchStatus(jest.fn())])
      await expect(call()).rejects.toBeInstanceOf(LinkError);
  });

  test('stall: a download, a request and the live link all time out', async () => {
    const made = await connected(1500);
    const {ended} = await watching(made.client);
    const stalled = midDownload(made, 'stall');
    await expect(stalled).rejects.toThrow('No answer came in time');
    await expect(made.client.getStatus()).rejects.toBeInstanceOf(LinkError);
    expect((await ended).message).toMatch('No answer came in time');
  });

  test('refuse: the words come through, for a download too', async () => {
    const {client, set} = await connected();
    set('refuse');
    for (const call of [() => client.start(), () => get(client)])
      await expect(call()).rejects.toStrictEqual(
        new Refusal('The instrument is locked at its keypad.'),
      );
  });

  test('truncate: a short file that HTTP takes for whole is not accepted', async () => {
    const {client, set} = await connected();
    set('truncate');
    await expect(get(client)).rejects.toStrictEqual(new LinkError('The report arrived cut short.'));
  });

  test('garbage: is a bad reply in a file, a request and the live link', async () => {
    const {client, set} = await connected();
    for (const call of [
      () => get(client, () => set('garbage')),
      () => client.getStatus(),
      () => client.watchStatus(jest.fn()),
    ])
      await expect(call()).rejects.toBeInstanceOf(BadReply);
  });

  test('a command never reaches another instrument at the address', async () => {
    const {client, simulator} = await connected();
    simulator.replace({model: 'isoEvo'});
    await expect(client.start()).rejects.toBeInstanceOf(WrongInstrument);
    expect(simulator.api.instrument.status.state).toBe('idle');
  });

  test('10,000 points are read, and a byte over 20 MB is refused before it is fetched', async () => {
    const {client, simulator} = await connected();
    simulator.api.addReport(10_000, 0);
    simulator.api.addReport(1, 20_000_001);
    expect((await get(client, jest.fn(), '3')).points).toHaveLength(10_000);
    const onProgress = jest.fn();
    await expect(get(client, onProgress, '4')).rejects.toStrictEqual(
      new TooLarge('The report is over the limit of 20 MB.'),
    );
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('a server that is not the simulator', () => {
  const IDENTITY = {
    model: 'isoStd',
    serial: 'A&b=1/#',
    firmware: '',
    highSpeed: false,
    simulated: false,
  };
  const REPORT = {
    remoteId: '1',
    title: '',
    startedAt: '2026-05-04T08:00:00Z',
    endedAt: '2026-05-04T09:00:00Z',
    points: [],
  };

  /** A reply is `[body, status, headers]`, or a function that writes it. */
  async function answering(replies, silenceMs?) {
    const urls = [];
    const server = createServer((request, response) => {
      const url = new URL(request.url, 'http://localhost');
      urls.push(url);
      const reply = {identity: [IDENTITY], ...replies}[url.pathname.split('/').at(-1)];
      if (typeof reply === 'function') return reply(response);
      const [body, status = 200, headers] = reply;
      response.writeHead(status, {Connection: 'close', ...headers}).end(JSON.stringify(body));
    });
    afterTest(() => server.close());
    return {
      urls,
      client: await dialUntilTestEnds(httpDial(http, silenceMs), await listen(server, 0)),
    };
  }
  const offering = (report, more = 0) => ({
    offer: [{bytes: JSON.stringify(report).length + more}],
    file: [report],
  });

  test('a listing that keeps coming outlasts the timeout', async () => {
    const reports = async response => {
      for (const piece of ['[', ...Array(20).fill(' '), ']'])
        await sleep(100, response.write(piece));
      response.end();
    };
    expect(await (await answering({reports}, 1500)).client.listReports()).toEqual([]);
  });

  test.each([
    ['listing', 'reports', client => client.listReports()],
    ['report', 'file', get],
  ])('an endless %s is cut, with an error that is never retried', async (_, resource, call) => {
    let closed;
    let sent = 0;
    const endless = response => {
      closed = once(response, 'close');
      const more = () =>
        response.write(Buffer.alloc(1e5, ' '), error => error || ((sent += 1e5), more()));
      more();
    };
    const {client} = await answering({...offering(REPORT), [resource]: endless});
    await expect(call(client)).rejects.toBeInstanceOf(TooLarge);
    await closed;
    // The 2 MB limit, and what the system's buffers hold.
    expect(sent).toBeLessThan(30e6);
  });

  test('its serial and ids stay text in a URL', async () => {
    const remoteId = '../../x?y=1&speed=high#';
    const {client, urls} = await answering(offering({...REPORT, remoteId}));
    await get(client, jest.fn(), remoteId);
    expect(urls.at(-1).pathname).toBe('/v2/file');
    expect([...urls.at(-1).searchParams]).toEqual([
      ['serial', 'A&b=1/#'],
      ['id', remoteId],
      ['speed', 'normal'],
    ]);
  });

  test.each([
    ['a longer file than offered', offering(REPORT, -1), 'longer than'],
    ['another report', offering({...REPORT, remoteId: '2'}), 'another report'],
    ['an error page as the file', {...offering(REPORT), file: [REPORT, 500]}, 'HTTP 500'],
    [
      '10,001 points',
      offering({...REPORT, points: Array(10_001).fill(0)}),
      '10\u202f001 points. The limit is 10\u202f000.',
    ],
    ['a redirect', {offer: [{}, 302, {Location: '/v2/elsewhere'}]}, 'HTTP 302'],
    ['a reply over 2 MB', {offer: ['x'.repeat(2e6)]}, 'limit of 2 MB'],
  ])('%s is refused', async (_, replies, message) => {
    await expect(get((await answering(replies)).client)).rejects.toThrow(message);
  });
});

test('the simulator takes orders only from pages on this machine', async () => {
  const {simulator} = await overHttp({});
  const post = Origin =>
    fetch(`http://${simulator.host}/control/fault`, {
      method: 'POST',
      body: 'fault=stall',
      headers: {Origin},
    });
  expect([(await post('http://localhost.example')).status, simulator.link.fault]).toEqual([
    403,
    'none',
  ]);
  expect([(await post('http://localhost:15259')).status, simulator.link.fault]).toEqual([
    200,
    'stall',
  ]);
});
