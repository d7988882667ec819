import type {Page} from '@playwright/test';

/** Puts text under one of the app's keys, where async-storage keeps it in a browser. */
export function putStored(page: Page, key: string, text: string): Promise<void> {
  return page.evaluate(
    entry =>
      new Promise<void>((resolve, reject) => {
        const opening = indexedDB.open('isokinetic');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          writing.objectStore('entries').put(entry.text, entry.key);
          writing.oncomplete = () => resolve();
          writing.onerror = () => reject(writing.error);
        };
      }),
    {key, text},
  );
}
