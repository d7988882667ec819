import {offerOnShareSheet} from './shareSheet.web';

const RELEASE_AFTER_MS = 60_000;

/** False if the share sheet was closed. A page is not told what becomes of a download, so that counts as shared. */
export async function shareBlob(blob: Blob, name: string, type: string): Promise<boolean> {
  const outcome = await offerOnShareSheet(new File([blob], name, {type}));
  if (outcome !== 'unavailable') return outcome === 'shared';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
  return true;
}
