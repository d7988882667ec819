import {isUtf8} from 'node:buffer';

/**
 * react-native-fs as its native sources behave. `disk` holds each file as text or a Buffer, and a test
 * drives each download through `jobs`.
 */
export function fakeFs() {
  const disk = new Map();
  const jobs = [];
  const existing = path => {
    if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
    return disk.get(path);
  };
  return {
    disk,
    jobs,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    mkdir: jest.fn(async () => undefined),
    readDir: async folder =>
      [...disk.keys()]
        .filter(path => path.startsWith(folder))
        .map(path => ({path, name: path.split('/').at(-1)})),
    readFile: jest.fn(async (path, encoding) => Buffer.from(existing(path)).toString(encoding)),
    writeFile: jest.fn(async (path, contents, encoding) => {
      const bytes = Buffer.from(contents, encoding);
      disk.set(path, isUtf8(bytes) ? bytes.toString() : bytes);
    }),
    appendFile: async (path, contents, encoding) =>
      void disk.set(
        path,
        Buffer.concat([Buffer.from(disk.get(path) ?? ''), Buffer.from(contents, encoding)]),
      ),
    read: jest.fn(async (path, length, position, encoding) =>
      Buffer.from(existing(path)).toString(encoding, position, position + length),
    ),
    stat: async path => ({size: Buffer.byteLength(existing(path))}),
    // It removes a folder with all that is in it.
    unlink: async path => {
      const inside = [...disk.keys()].filter(each => each.startsWith(`${path}/`));
      if (inside.length === 0) existing(path);
      [path, ...inside].forEach(each => disk.delete(each));
    },
    moveFile: async (from, to) => {
      if (disk.has(to)) throw new Error('iOS does not replace.');
      disk.set(to, existing(from));
      disk.delete(from);
    },
    // On iOS the download's promise may never settle after this.
    stopDownload: jest.fn(),
    downloadFile: options => {
      const job = {options};
      const promise = new Promise((resolve, reject) => {
        job.receive = text => {
          disk.set(options.toFile, text);
          if (options.begin) options.progress({bytesWritten: text.length});
        };
        // It resolves on any status, and whatever the length.
        job.end = statusCode =>
          resolve({statusCode, bytesWritten: disk.get(options.toFile)?.length ?? 0});
        job.fail = () => reject(new Error('unexpected end of stream'));
      });
      return {jobId: jobs.push(job), promise};
    },
  };
}
