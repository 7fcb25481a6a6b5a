import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { A4_PAGE, type PrinterAdapter } from './printerAdapter';

export const nativePrinter: PrinterAdapter = {
  inlinePhoto: async (fileUri) => `data:image/jpeg;base64,${await new File(fileUri).base64()}`,

  async printDocument(html) {
    const { widthPt, heightPt, marginPt } = A4_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // For iOS. Android takes its margins from the document's @page rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    });
    const file = new File(uri);
    try {
      return { bytes: await file.bytes(), mimeType: 'application/pdf', fileExtension: 'pdf' };
    } finally {
      file.delete();
    }
  },
};
