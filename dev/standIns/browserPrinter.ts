import type { PrinterAdapter } from '@/adapters/printer/printerAdapter';

const PRINT_PREVIEW = `
<style>@media screen { body { max-width: 180mm; margin: 15mm auto } }</style>
<script>addEventListener('load', () => print())</script>`;

/** A web page cannot write a PDF, so this returns HTML that opens the browser's print dialog. */
export const browserPrinter: PrinterAdapter = {
  async inlinePhoto(fileUri) {
    const response = await fetch(fileUri);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([await response.blob()], { type: 'image/jpeg' }));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return String(reader.result);
  },

  printDocument: async (html) => ({
    bytes: new TextEncoder().encode(html + PRINT_PREVIEW),
    mimeType: 'text/html',
    fileExtension: 'html',
  }),
};
