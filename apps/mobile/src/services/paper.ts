import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileNameFor } from '@/lib/file-name';

export interface Page {
  title: string;
  html: string;
}

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after the share sheet closes, so it stays until the next. */
export function clearSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

function fileToShare(title: string, extension: string) {
  clearSharedFiles();
  sharedFolder().create();
  return new File(sharedFolder(), fileNameFor(title, extension));
}

export async function printPage({ html }: Page) {
  try {
    await printAsync({ html, ...A4 });
  } catch (error) {
    // iOS reports a cancelled print dialog as an error.
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

export const sharePdf: ((page: Page) => Promise<void>) | undefined = async ({ title, html }) => {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const file = fileToShare(title, 'pdf');
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export async function saveCsv(title: string, bytes: Uint8Array<ArrayBuffer>) {
  const file = fileToShare(title, 'csv');
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}
