import { File } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';

import { MARGIN_POINTS, paperPoints, type PrintedDocument } from './printed-document';
import { shareLocalFile } from './share';

/** Whether `sharePdf` opens a share sheet. A browser makes its PDF through the print dialog. */
export const SHARES_PDF: boolean = true;

const IOS_DIALOG_CLOSED = 'ERR_PRINT_INCOMPLETE';

// The default paper is US Letter. Android takes its margins from the page's style, and iOS from here.
function optionsFor({ html, landscape }: PrintedDocument): FilePrintOptions {
  const margins = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };
  return { html, margins, ...paperPoints(landscape) };
}

export async function printDocument(printed: PrintedDocument): Promise<void> {
  try {
    await printAsync({ ...optionsFor(printed), orientation: printed.landscape ? 'landscape' : 'portrait' });
  } catch (error) {
    if ((error as { code?: string }).code !== IOS_DIALOG_CLOSED) throw error;
  }
}

export async function sharePdf(printed: PrintedDocument): Promise<void> {
  const { uri } = await printToFileAsync(optionsFor(printed));
  try {
    await shareLocalFile(uri, { name: `${printed.fileName}.pdf`, mimeType: 'application/pdf' });
  } finally {
    new File(uri).delete();
  }
}
