import { createTestStorage } from '@/services/testing';
import { samplePreset, sampleProfile, sampleProject } from '@/services/testing/samples';

test('an edited preset keeps its place, and names may repeat', async () => {
  const { presets } = await createTestStorage();
  const twin = { ...samplePreset, id: 'another' };
  const edited = { ...samplePreset, width: 8000 };
  for (const preset of [samplePreset, twin, edited]) await presets.save(preset);
  expect(await presets.list()).toEqual([edited, twin]);
});

test('a size out of range is refused on saving, and skipped when found stored', async () => {
  const { presets, sqlite } = await createTestStorage();
  await expect(presets.save({ ...samplePreset, width: 50 })).rejects.toThrow();
  await presets.save({ ...samplePreset, id: 'bad' });
  await presets.save(samplePreset);
  sqlite.exec("UPDATE presets SET width = 50 WHERE id = 'bad'");
  expect(await presets.list()).toEqual([samplePreset]);
});

test('removing a preset frees the projects and profiles that use it, and no others', async () => {
  const { presets, projects, profiles } = await createTestStorage();
  const other = sampleProject('other');
  other.composition.presetId = 'ebay-square';
  await presets.save(samplePreset);
  await profiles.save(sampleProfile);
  await projects.save(sampleProject());
  await projects.save(other);
  expect(await presets.projectIdsUsing(samplePreset.id)).toEqual(['mugs']);

  await presets.remove(samplePreset.id);
  await presets.remove('ebay-square');

  const freed = { presetId: null, frame: { ...sampleProfile.frame, aspect: 'free' } };
  expect(await presets.list()).toEqual([]);
  expect((await projects.load('mugs')).composition).toMatchObject(freed);
  expect(await profiles.list()).toEqual([{ ...sampleProfile, ...freed }]);
  expect(await projects.load('other')).toEqual(other);
});
