import type {Page} from '@playwright/test';
import {chunksOf} from '../src/services/storage/storage';

function put(
  page: Page,
  database: string,
  store: string,
  texts: Record<string, string>,
): Promise<void> {
  return page.evaluate(
    entry =>
      new Promise<void>((resolve, reject) => {
        const opening = indexedDB.open(entry.database);
        opening.onupgradeneeded = () => opening.result.createObjectStore(entry.store);
        opening.onsuccess = () => {
          const writing = opening.result.transaction(entry.store, 'readwrite');
          for (const [key, text] of Object.entries(entry.texts))
            writing.objectStore(entry.store).put(text, key);
          writing.oncomplete = () => resolve();
          writing.onerror = () => reject(writing.error);
        };
      }),
    {database, store, texts},
  );
}

/** Puts text under one of the app's keys, where async-storage keeps it in a browser. */
export function putStored(page: Page, key: string, text: string): Promise<void> {
  return putAllStored(page, {[key]: text});
}

/** A few hundred at a time, since the benchmark stores hundreds of megabytes. */
export async function putAllStored(page: Page, texts: Record<string, string>): Promise<void> {
  for (const chunk of chunksOf(Object.entries(texts)))
    await put(page, 'isokinetic', 'entries', Object.fromEntries(chunk));
}

export function putReportFile(page: Page, name: string, text: string): Promise<void> {
  return put(page, 'isokinetic-reports', 'files', {[name]: text});
}
