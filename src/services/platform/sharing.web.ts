import {shareBlob} from './shareBlob.web';
import type {SharedFile, Sharing} from './types';

async function shareFile({name, mimeType, ...content}: SharedFile): Promise<void> {
  const blob =
    'text' in content
      ? new Blob([content.text], {type: `${mimeType};charset=utf-8`})
      : new Blob([new Uint8Array(content.bytes)], {type: mimeType});
  await shareBlob(blob, name, mimeType);
}

export const sharing: Sharing = {
  shareText: (text, name) => shareFile({name, mimeType: 'text/plain', text}),
  shareFile,
};
