import { DEFAULT_COMPOSITION } from '@/domain/defaults';
import { RANGES } from '@/domain/limits';
import { MARKET_RULES } from './marketRules';
import { BUILT_IN_PRESETS } from './presets';

const ids = BUILT_IN_PRESETS.map(({ id }) => id);

test('over 20 presets cover the main marketplaces, each with an id of its own', () => {
  expect(ids.length).toBeGreaterThan(20);
  expect(new Set(ids).size).toBe(ids.length);
  const main = [
    'eBay',
    'Amazon',
    'Facebook Marketplace',
    'Poshmark',
    'Mercari',
    'Etsy',
    'MercadoLibre',
    'Vinted',
  ];
  expect(BUILT_IN_PRESETS.map(({ marketplace }) => marketplace)).toEqual(
    expect.arrayContaining(main),
  );
});

test('every side is one that a custom preset could have', () => {
  const { min, max } = RANGES.presetSide;
  const sides = BUILT_IN_PRESETS.flatMap(({ width, height }) => [width, height]);
  expect(sides.filter((side) => !Number.isInteger(side) || side < min || side > max)).toEqual([]);
});

test('rules and the default name presets that exist', () => {
  expect(ids).toEqual(
    expect.arrayContaining([DEFAULT_COMPOSITION.presetId, ...Object.keys(MARKET_RULES)]),
  );
});
