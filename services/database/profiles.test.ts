import { createTestStorage } from '@/services/testing';
import { sampleProfile } from '@/services/testing/samples';

const plain = { ...sampleProfile, id: 'a-plain-one', watermark: null };

test('a new default unsets the old one, unless its save fails', async () => {
  const { profiles, faults } = await createTestStorage();
  await profiles.save(sampleProfile);
  faults.plan('full', 1);
  await expect(profiles.save(plain)).rejects.toMatchObject({ code: 'storageFull' });
  expect(await profiles.list()).toEqual([sampleProfile]);
  await profiles.save(plain);
  expect(await profiles.list()).toEqual([{ ...sampleProfile, isDefault: false }, plain]);
});

test.each([
  "UPDATE profiles SET aspect = '5:4' WHERE id = 'brand'",
  "UPDATE watermarks SET position = 'top'",
])('a damaged profile is skipped: %s', async (damage) => {
  const { profiles, sqlite } = await createTestStorage();
  await profiles.save(sampleProfile);
  await profiles.save(plain);
  sqlite.exec(damage);
  expect(await profiles.list()).toEqual([plain]);
});

test('a removed profile lets go of its logo', async () => {
  const { profiles, projects } = await createTestStorage();
  await profiles.save(sampleProfile);
  await profiles.remove(sampleProfile.id);
  expect(await profiles.list()).toEqual([]);
  expect(await projects.logoPaths()).toEqual(new Set());
});
