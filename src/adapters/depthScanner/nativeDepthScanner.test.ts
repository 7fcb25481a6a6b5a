import type { DepthScannerAdapter } from './depthScannerAdapter';

function createNativeModule() {
  const listeners = new Map<string, (event: object) => void>();
  return {
    listeners,
    addListener(eventName: string, listener: (event: object) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    startSession: jest.fn(async () => {}),
    stopSession: jest.fn(async () => {}),
    exportWorldMap: () => Promise.reject(new Error('insufficientFeatures')),
  };
}

function loadAdapter(nativeModule: object | null): DepthScannerAdapter {
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: () => nativeModule,
    requireNativeView: () => 'LidarPreviewView',
  }));
  return jest.requireActual('./nativeDepthScanner').nativeDepthScanner;
}

function startSession(nativeModule = createNativeModule()) {
  const options = { worldMap: null, onFrame: jest.fn(), onTrackingChange: jest.fn() };
  return { ...options, nativeModule, session: loadAdapter(nativeModule).startSession(options) };
}

it('is unsupported where the native module is absent', () => {
  expect(loadAdapter(null).isSupported()).toBe(false);
});

it('decodes depth bytes that are not aligned in their buffer', () => {
  const { nativeModule, onFrame } = startSession();
  const depthBytes = Uint8Array.of(0xff, 0x00, 0x00, 0xc0, 0x3f).subarray(1);

  nativeModule.listeners.get('onDepthFrame')?.({ depthBytes });

  expect(onFrame).toHaveBeenCalledWith({ depthsM: Float32Array.of(1.5) });
});

it('reports a session that cannot start as failed', async () => {
  const nativeModule = createNativeModule();
  nativeModule.startSession.mockRejectedValue(new Error('invalidWorldMap'));

  const { onTrackingChange } = startSession(nativeModule);
  await new Promise((resolve) => setTimeout(resolve));

  expect(onTrackingChange).toHaveBeenCalledWith('failed');
});

it('exports no world map while ARKit has none', async () => {
  expect(await startSession().session.exportWorldMap()).toBeNull();
});

it('stops the sensor and its events', () => {
  const { nativeModule, session } = startSession();

  session.stop();

  expect(nativeModule.stopSession).toHaveBeenCalled();
  expect(nativeModule.listeners.size).toBe(0);
});
