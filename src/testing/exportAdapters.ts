import { createSimulatedSharing } from '@dev/standIns/sharing/simulatedSharing';

/** Returns the adapters through which data leaves the app. A printed document holds its HTML. */
export function createTestExportAdapters() {
  return {
    crashReporter: { reportError: jest.fn() },
    printer: {
      inlinePhoto: async (fileUri: string) => fileUri,
      printDocument: jest.fn(async (html: string) => ({
        bytes: new TextEncoder().encode(html),
        mimeType: 'application/pdf',
        fileExtension: 'pdf',
      })),
    },
    sharing: createSimulatedSharing(),
    viewCapture: { capturePng: jest.fn(async () => new TextEncoder().encode('PNG')) },
  };
}
