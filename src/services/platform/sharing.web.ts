import type {SharedFile, Sharing} from './types';

const RELEASE_AFTER_MS = 60_000;

async function download({name, mimeType, text}: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: `${mimeType};charset=utf-8`}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
}

export const sharing: Sharing = {
  shareText: (text, name) => download({name, mimeType: 'text/plain', text}),
  shareFile: download,
};
