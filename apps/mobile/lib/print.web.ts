import type { PrintedDocument } from './printed-document';

export const SHARES_PDF: boolean = false;

/** Prints from a frame of its own, since the page around it is the app. No script runs in the frame. */
export async function printDocument({ html }: PrintedDocument): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/** The print dialog offers "Save as PDF". */
export const sharePdf = printDocument;
