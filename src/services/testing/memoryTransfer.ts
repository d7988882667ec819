import type {PickedFile, Transfer} from '../platform/types';

export type MemoryTransfer = Transfer & {
  /** What the user picks next. */
  offered?: PickedFile;
  cancelsShare?: boolean;
  shared: {name: string; bytes: Uint8Array}[];
};

export function pickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    size: bytes.length,
    read: async (position, length) => bytes.subarray(position, position + length),
    release: async () => undefined,
  };
}

function joined(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, {length}) => sum + length, 0));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}

export function memoryTransfer(): MemoryTransfer {
  const transfer: MemoryTransfer = {
    shared: [],
    pick: async () => transfer.offered,
    async create(name) {
      const pieces: Uint8Array[] = [];
      return {
        append: async text => void pieces.push(new TextEncoder().encode(text)),
        async share() {
          if (!transfer.cancelsShare) transfer.shared.push({name, bytes: joined(pieces)});
          return !transfer.cancelsShare;
        },
        discard: async () => undefined,
      };
    },
  };
  return transfer;
}
