import { AxiosError } from 'axios';

import { createTestTree } from '@/testing/records';

import { connectToStubServer } from './testing/stubServer';

const tree = createTestTree();

async function startEngine() {
  const context = await connectToStubServer();
  context.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  context.server.answerPull.mockClear();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('pushes within a second of an edit', async () => {
  const { store, server } = await startEngine();

  await store.saveTrees([tree]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listPushedIds()).toEqual([[tree.id]]);
});

it('pulls every 30 s', async () => {
  const { server } = await startEngine();

  await jest.advanceTimersByTimeAsync(90_000);

  expect(server.answerPull).toHaveBeenCalledTimes(3);
});

it('pushes offline work as soon as the device reconnects', async () => {
  const { store, server } = await startEngine();
  server.connectivity.setOnline(false);
  await store.saveTrees([tree]);
  await jest.advanceTimersByTimeAsync(45_000);
  expect(server.answerPush).not.toHaveBeenCalled();

  server.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listPushedIds()).toEqual([[tree.id]]);
});

it('backs off while the server is unreachable, to at most 30 s', async () => {
  const { server, sync } = await startEngine();
  const timesMs: number[] = [];
  server.answerPull.mockImplementation(async () => {
    timesMs.push(Date.now());
    throw new AxiosError();
  });
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);

  sync.requestSync();
  await jest.advanceTimersByTimeAsync(90_000);
  randomSpy.mockRestore();

  expect(timesMs.map((timeMs) => (timeMs - timesMs[0]) / 1000)).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

it('makes no request once stopped', async () => {
  const { store, server, sync } = await startEngine();

  await sync.stop();
  await store.saveTrees([tree]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.answerPull).not.toHaveBeenCalled();
});

describe('live updates', () => {
  it('sends the token in the first message, not in the URL', async () => {
    const [socket] = (await startEngine()).server.sockets;

    socket.onopen?.();

    expect(socket.url).toBe('wss://api.test/sync/live');
    expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
  });

  it("pulls on the server's signal", async () => {
    const { server } = await startEngine();

    server.sockets[0].onmessage?.();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.answerPull).toHaveBeenCalledTimes(1);
  });

  it('reconnects after the socket closes', async () => {
    const { server } = await startEngine();

    server.sockets[0].onclose?.({ code: 1006 });
    await jest.advanceTimersByTimeAsync(2000);

    expect(server.sockets).toHaveLength(2);
  });
});
