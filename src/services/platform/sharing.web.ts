import {offerOnShareSheet} from './shareSheet.web';
import type {SharedFile, Sharing} from './types';

const RELEASE_AFTER_MS = 60_000;

async function shareFile({name, mimeType, ...content}: SharedFile): Promise<void> {
  const blob =
    'text' in content
      ? new Blob([content.text], {type: `${mimeType};charset=utf-8`})
      : new Blob([new Uint8Array(content.bytes)], {type: mimeType});
  if ((await offerOnShareSheet(new File([blob], name, {type: mimeType}))) !== 'unavailable') return;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
}

export const sharing: Sharing = {
  shareText: (text, name) => shareFile({name, mimeType: 'text/plain', text}),
  shareFile,
};
