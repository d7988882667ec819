import {fakeFs} from './testing/fakeFs';

let fs;
let share;
const settled = () => new Promise(setImmediate);
beforeEach(() => {
  jest.resetModules();
  fs = fakeFs();
  share = {
    open: jest.fn(
      async ({failOnCancel = true}) =>
        failOnCancel && Promise.reject(new Error('User did not share')),
    ),
  };
  jest.doMock('react-native-fs', () => fs);
  jest.doMock('react-native-share', () => share);
});

describe('a download of 4 bytes', () => {
  async function begin(silenceMs = 5000) {
    const {Transport} = require('../instruments/protocol/transport');
    const controller = new AbortController();
    const progress = [];
    const outcome = new Transport('127.0.0.1', controller.signal, require('./download'), silenceMs)
      .fetchFile('/file', 4, bytes => progress.push(bytes))
      .catch(error => error.message);
    await settled();
    return {job: fs.jobs[0], controller, progress, outcome};
  }
  afterEach(async () => {
    await settled();
    expect([...fs.disk.keys()]).toEqual([]);
  });

  test('gives its text and its progress', async () => {
    const {job, progress, outcome} = await begin();
    job.receive('ab');
    job.receive('abcd');
    job.end(200);
    expect([await outcome, progress.slice(0, 2)]).toEqual(['abcd', [2, 4]]);
    expect(fs.stopDownload).not.toHaveBeenCalled();
  });

  test.each([
    ['an error status', job => job.end(404), 'HTTP 404'],
    ['a short body', job => (job.receive('ab'), job.end(200)), 'cut short'],
    ['an endless body', job => job.receive('abcde'), 'longer than'],
    ['a drop on Android', job => (job.receive('ab'), job.fail()), 'link is down'],
    [
      'a drop on iOS, which never settles',
      job => (job.receive('ab'), job.options.resumable()),
      'link is down',
    ],
  ])('fails on %s', async (_, act, message) => {
    const {job, outcome} = await begin();
    act(job);
    expect(await outcome).toMatch(message);
  });

  test('shows no progress when iOS refuses it without a byte count', async () => {
    fs.downloadFile = () => ({jobId: 1, promise: Promise.resolve({statusCode: 409})});
    const {progress, outcome} = await begin();
    expect([await outcome, progress]).toEqual([expect.stringContaining('HTTP 409'), []]);
  });

  test('is stopped as soon as iOS begins to fetch an error page', async () => {
    const {job, outcome} = await begin();
    job.options.begin({statusCode: 500});
    expect([await outcome, fs.stopDownload.mock.calls]).toEqual([
      expect.stringContaining('HTTP 500'),
      [[1]],
    ]);
  });

  test('times out in silence, and is stopped', async () => {
    const {outcome} = await begin(200);
    expect(await outcome).toMatch('No answer came in time');
    expect(fs.stopDownload.mock.calls).toEqual([[1]]);
  });

  test('ends at Cancel, and removes a file that appears afterwards', async () => {
    const {job, controller, outcome} = await begin();
    controller.abort(new Error('cancelled'));
    expect(await outcome).toBe('cancelled');
    await settled();
    job.receive('ab');
    job.fail();
  });
});

test('a start removes partial files only, and keeps the folder out of backups', async () => {
  fs.disk.set('/documents/reports/a.part', 'x').set('/documents/reports/b.json', 'y');
  await require('./files').files.tidy();
  expect([...fs.disk.keys()]).toEqual(['/documents/reports/b.json']);
  expect(fs.mkdir).toHaveBeenCalledWith('/documents/reports', {NSURLIsExcludedFromBackupKey: true});
});

test('a file is written whole or not at all', async () => {
  const {files} = require('./files');
  await files.write('a', 'text');
  fs.writeFile.mockImplementationOnce(async path => {
    fs.disk.set(path, 'te');
    throw new Error('ENOSPC');
  });
  await expect(files.write('b', 'text')).rejects.toThrow('ENOSPC');
  expect([await files.read('a'), fs.disk.size]).toEqual(['text', 1]);
});

test('a file is shared from the cache folder, and cancelling is no error', async () => {
  const {sharing} = require('./sharing');
  await sharing.shareFile({name: 'report-1.csv', mimeType: 'text/csv', text: 'a,b'});
  await sharing.shareText('words', 'report-1.txt');
  expect([...fs.disk]).toEqual([['/cache/report-1.csv', 'a,b']]);
  expect(share.open.mock.calls).toMatchObject([
    [{url: 'file:///cache/report-1.csv', type: 'text/csv'}],
    [{message: 'words'}],
  ]);
});

test('a name in another script is a valid URL', async () => {
  await require('./sharing').sharing.shareFile({name: 'Пе.csv', mimeType: 'text/csv', text: 'a'});
  expect([...fs.disk.keys()]).toEqual(['/cache/Пе.csv']);
  expect(share.open.mock.calls).toMatchObject([[{url: 'file:///cache/%D0%9F%D0%B5.csv'}]]);
});

test('text too long for a message is shared as a file', async () => {
  await require('./sharing').sharing.shareText('x'.repeat(50_001), 'report-1.txt');
  expect(share.open.mock.calls).toMatchObject([
    [{url: 'file:///cache/report-1.txt', type: 'text/plain'}],
  ]);
});
