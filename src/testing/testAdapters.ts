import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';

export function createTestDocument(name: string, content: string | Uint8Array): PickedDocument {
  const buffer = Buffer.from(content);
  return {
    name,
    sizeBytes: buffer.length,
    readBytes: async () => new Uint8Array(buffer),
    readText: async () => buffer.toString(),
  };
}

export function createTestAdapters() {
  return {
    deviceSettings: { openSettings: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null) },
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
