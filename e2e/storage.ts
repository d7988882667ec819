import type {Page} from '@playwright/test';

function put(
  page: Page,
  database: string,
  store: string,
  key: string,
  text: string,
): Promise<void> {
  return page.evaluate(
    entry =>
      new Promise<void>((resolve, reject) => {
        const opening = indexedDB.open(entry.database);
        opening.onupgradeneeded = () => opening.result.createObjectStore(entry.store);
        opening.onsuccess = () => {
          const writing = opening.result.transaction(entry.store, 'readwrite');
          writing.objectStore(entry.store).put(entry.text, entry.key);
          writing.oncomplete = () => resolve();
          writing.onerror = () => reject(writing.error);
        };
      }),
    {database, store, key, text},
  );
}

/** Puts text under one of the app's keys, where async-storage keeps it in a browser. */
export function putStored(page: Page, key: string, text: string): Promise<void> {
  return put(page, 'isokinetic', 'entries', key, text);
}

export function putReportFile(page: Page, name: string, text: string): Promise<void> {
  return put(page, 'isokinetic-reports', 'files', name, text);
}
