import { fileNameFor } from '@/lib/file-name';
import type { Page } from './paper';

let frame: HTMLIFrameElement | undefined;

/** Some browsers print after `print()` returns, so the frame stays until the next. */
export const clearSharedFiles = () => frame?.remove();

/** expo-print would print the app's own page. A frame loads once its photos have. */
export async function printPage({ title, html }: Page) {
  clearSharedFiles();
  const own = (frame = document.createElement('iframe'));
  Object.assign(own, { title, srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    own.onload = resolve;
    document.body.append(own);
  });
  own.contentWindow?.print();
}

/** A browser's print dialog saves PDFs itself. */
export const sharePdf = undefined;

export async function saveCsv(title: string, bytes: Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileNameFor(title, 'csv') }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
