import * as fc from 'fast-check';
import { createTestStorage } from '@/services/testing';
import { arbitraryProfile, arbitraryProject } from '@/services/testing/arbitraries';
import { sampleProject } from '@/services/testing/samples';

test('any project survives a save over another and a restart', async () => {
  let storage = await createTestStorage();
  await fc.assert(
    fc.asyncProperty(arbitraryProject, async (project) => {
      await storage.projects.save(sampleProject(project.id));
      await storage.projects.save(project);
      storage = await storage.reopen();
      expect(await storage.projects.load(project.id)).toEqual(project);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('any profile survives a save over another', async () => {
  const { profiles } = await createTestStorage();
  await fc.assert(
    fc.asyncProperty(arbitraryProfile, async (generated) => {
      const profile = { ...generated, id: 'only' };
      await profiles.save(profile);
      expect(await profiles.list()).toEqual([profile]);
    }),
    { seed: 1, numRuns: 100 },
  );
});
