import { createTestStorage } from '@/services/testing';
import { sampleProfile, sampleProject } from '@/services/testing/samples';

const CHILD_TABLES = [
  'detected_objects',
  'watermarks',
  'text_overlays',
  'arrows',
  'blur_regions',
  'strokes',
];

test('thousands of strokes keep their order', async () => {
  const { projects } = await createTestStorage();
  const project = sampleProject();
  project.composition.strokes = Array.from({ length: 7000 }, (_, index) => ({
    brush: 'erase',
    width: 0.1,
    points: [{ x: index / 7000, y: 1.2 }],
  }));
  await projects.save(project);
  expect(await projects.load(project.id)).toEqual(project);
});

test('the state reads off while the finished run and the choice of objects are kept', async () => {
  const { projects, sqlite } = await createTestStorage();
  const project = sampleProject();
  project.composition.removeBackground = false;
  await projects.save(project);
  expect(sqlite.prepare('SELECT segmentation_state, removal_run FROM projects').get()).toEqual({
    segmentation_state: 'off',
    removal_run: 'done',
  });
  expect(sqlite.prepare('SELECT id, kept FROM detected_objects').all()).toEqual([
    { id: 'left', kept: 1 },
    { id: 'right', kept: 0 },
  ]);
});

test('lists the most recently edited first', async () => {
  const { projects } = await createTestStorage();
  for (const day of [2, 3, 1]) {
    await projects.save(sampleProject(`day${day}`, `2027-02-0${day}T00:00:00.000Z`));
  }
  expect(await projects.count()).toBe(3);
  expect(await projects.list(2)).toEqual([
    {
      id: 'day3',
      updatedAt: '2027-02-03T00:00:00.000Z',
      thumbnailPath: 'projects/day3/thumbnail.jpg',
      presetId: 'banner',
      aspect: '4:3',
      state: 'done',
    },
    expect.objectContaining({ id: 'day2' }),
  ]);
});

test('no call of the everyday kind reads or sorts a whole table', async () => {
  const { projects, sqlite } = await createTestStorage();
  const prepare = jest.spyOn(sqlite, 'prepare');
  await projects.save(sampleProject());
  await projects.load('mugs');
  await projects.list(20);
  await projects.count();
  await projects.referencedPaths('mugs');
  const steps = prepare.mock.calls
    .map(([statement]) => statement)
    .flatMap((statement) => sqlite.prepare(`EXPLAIN QUERY PLAN ${statement}`).all())
    .map(({ detail }) => String(detail));
  expect(steps).toContain('SCAN projects USING INDEX projects_by_edit');
  expect(steps.filter((step) => /^SCAN \w+$|TEMP B-TREE/.test(step))).toEqual([]);
});

test('unfinished removals come oldest first', async () => {
  const { projects } = await createTestStorage();
  for (const [run, day] of [
    ['pending', 3],
    ['done', 1],
    ['running', 2],
    ['failed', 1],
  ] as const) {
    const project = sampleProject(run);
    const createdAt = `2027-01-0${day}T00:00:00.000Z`;
    await projects.save({ ...project, createdAt, removal: { ...project.removal, run } });
  }
  expect(await projects.unfinishedIds()).toEqual(['running', 'pending']);
});

test('names the files of one project, of all, and the logos', async () => {
  const { projects, profiles } = await createTestStorage();
  await projects.save({ ...sampleProject('a'), thumbnailPath: null });
  await projects.save(sampleProject('b'));
  await profiles.save(sampleProfile);
  const own = ['source.jpg', 'preview.jpg', 'left.png', 'right.png'];
  const ofA = [...own.map((name) => `projects/a/${name}`), 'logos/stamp.png'];
  const ofB = [...own, 'thumbnail.jpg'].map((name) => `projects/b/${name}`);
  expect(await projects.referencedPaths('a')).toEqual(new Set(ofA));
  expect(await projects.referencedPaths()).toEqual(new Set([...ofA, ...ofB, 'logos/brand.png']));
  expect(await projects.logoPaths()).toEqual(new Set(['logos/stamp.png', 'logos/brand.png']));
});

test('removing a project leaves none of its rows', async () => {
  const { projects, sqlite } = await createTestStorage();
  const filled = () =>
    CHILD_TABLES.filter((table) => sqlite.prepare(`SELECT 1 FROM ${table}`).get());
  await projects.save(sampleProject());
  expect(filled()).toEqual(CHILD_TABLES);
  await projects.remove('mugs');
  expect(filled()).toEqual([]);
  await expect(projects.load('mugs')).rejects.toMatchObject({ code: 'damagedProject' });
});

test.each([
  "projects SET padding_pct = 41, aspect = 'wide', updated_at = 'soon' WHERE id",
  "projects SET segmentation_state = 'lost' WHERE id",
  "projects SET source_image_path = '../elsewhere.jpg' WHERE id",
  "detected_objects SET w = 'wide' WHERE project_id",
  'watermarks SET opacity = 7 WHERE project_id',
  `text_overlays SET text = '"unclosed' WHERE project_id`,
  "arrows SET color = 'red' WHERE project_id",
  'blur_regions SET strength = 0 WHERE project_id',
  "strokes SET points = '[[1]]' WHERE project_id",
])('damage costs that project alone: %s', async (damage) => {
  const { projects, sqlite } = await createTestStorage();
  await projects.save(sampleProject('bad'));
  await projects.save(sampleProject('good'));
  sqlite.exec(`UPDATE ${damage} = 'bad'`);

  await expect(projects.load('bad')).rejects.toMatchObject({ code: 'damagedProject' });
  expect(await projects.load('good')).toEqual(sampleProject('good'));
  expect((await projects.list(9)).map(({ id }) => id).sort()).toEqual(['bad', 'good']);
  expect(await projects.referencedPaths()).toContain('projects/bad/preview.jpg');
  await projects.remove('bad');
  expect(await projects.count()).toBe(1);
});

test('a project that would not load again is refused, and the saved one stays', async () => {
  const { projects } = await createTestStorage();
  await projects.save(sampleProject());
  const broken = sampleProject();
  broken.composition.arrows[0].x1 = NaN;
  await expect(projects.save(broken)).rejects.toThrow();
  expect(await projects.load('mugs')).toEqual(sampleProject());
});
