import { MODELS } from '@/config/models';
import { createEngine } from './engine';

/** The functions that a worklet reaches which could not run on a phone's worklet runtime. */
function strandedFunctions(value) {
  if (typeof value !== 'function') return [];
  if (!value.__workletHash) return [value.name];
  return Object.values(value.__closure ?? {}).flatMap(strandedFunctions);
}

test('everything that the engine offloads is a worklet, down to its last helper', async () => {
  const offloaded = [];
  const engine = createEngine(MODELS, {}, async (worklet) => offloaded.push(worklet));
  const { preload, predict, ...steps } = engine;
  for (const step of Object.values(steps)) await step();

  expect(offloaded).toHaveLength(Object.keys(steps).length);
  expect(offloaded.flatMap(strandedFunctions)).toEqual([]);
});
