import {shareBlob} from './shareBlob.web';
import type {PickedFile, Transfer} from './types';

const TYPE = 'application/json';

const pickedFile = (file: File): PickedFile => ({
  size: file.size,
  read: async (position, length) =>
    new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
  release: async () => undefined,
});

export const transfer: Transfer = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file && pickedFile(file));
      };
      // Safari reports no choice from an input that is not in the page.
      document.body.append(input);
      input.click();
    }),
  async create(name) {
    // The browser holds a Blob outside the page's memory.
    let pieces: Blob[] = [];
    return {
      append: async text => void pieces.push(new Blob([text])),
      share: () => shareBlob(new Blob(pieces, {type: TYPE}), name, TYPE),
      discard: async () => void (pieces = []),
    };
  },
};
