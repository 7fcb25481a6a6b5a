import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import type { PhotoPickResult } from '@/adapters/photoPicker/photoPickerAdapter';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';
import { createSimulatedDepthScanner } from '@dev/standIns/depthScanner/simulatedDepthScanner';
import { createFieldSimulator } from '@dev/standIns/field/fieldSimulator';
import { createMemoryFiles } from '@dev/standIns/files/memoryFiles';
import { createSimulatedLocation } from '@dev/standIns/location/simulatedLocation';
import { drawnMap } from '@dev/standIns/map/drawnMap';

import { createTestExportAdapters } from './exportAdapters';

export function createTestDocument(name: string, content: string | Uint8Array): PickedDocument {
  const buffer = Buffer.from(content);
  return {
    name,
    sizeBytes: buffer.length,
    readBytes: async () => new Uint8Array(buffer),
  };
}

export function createTestAdapters() {
  const connectivity = createSimulatedConnectivity();
  return {
    ...createFieldSimulator().adapters,
    ...createTestExportAdapters(),
    connectivity,
    datePicker: { DatePicker: () => null },
    depthScanner: createSimulatedDepthScanner(),
    deviceSettings: { openSettings: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null) },
    files: createMemoryFiles(connectivity),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    location: createSimulatedLocation(),
    map: drawnMap,
    photoPicker: {
      pickPhoto: jest.fn(async (): Promise<PhotoPickResult> => ({ outcome: 'cancelled' })),
    },
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
