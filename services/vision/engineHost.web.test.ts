import { Failure } from '@/domain/failure';
import { createEngineHost } from './engineHost.web';

jest.mock('comlink', () => ({ wrap: (worker) => ({ worker, start: async () => {} }) }));

globalThis.window = { location: { href: 'http://localhost/' } };
globalThis.Worker = class {
  terminate = jest.fn();
};

const workerOf = (host) => host(async (engine) => engine.worker);

test('a worker that dies rejects its job and is replaced', async () => {
  const host = createEngineHost();
  const first = await workerOf(host);
  const job = host(() => new Promise(() => {}));
  first.onerror({ message: 'out of memory' });

  await expect(job).rejects.toThrow('out of memory');
  expect(first.terminate).toHaveBeenCalled();
  expect(await workerOf(host)).not.toBe(first);
});

test.each([
  ['replaced after a crash in its code', new WebAssembly.RuntimeError('unreachable'), false],
  ['kept after a bad photo', new Failure('damagedImage'), true],
])('a worker is %s', async (_, error, kept) => {
  const host = createEngineHost();
  const first = await workerOf(host);
  await expect(host(() => Promise.reject(error))).rejects.toBe(error);
  expect((await workerOf(host)) === first).toBe(kept);
});
