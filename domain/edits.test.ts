import { sampleProfile, sampleProject } from '@/services/testing/samples';
import { addPlates, applyProfile, rotateBy, setAspect, setLogo } from './edits';

const { composition } = sampleProject();

test('quarter turns read 90, 180, −90 and 0', () => {
  const turn = (rotationDeg: number) => rotateBy(90)({ ...composition, rotationDeg }).rotationDeg;
  expect([0, 90, 180, -90].map(turn)).toEqual([90, 180, -90, 0]);
});

test('an aspect clears the preset', () => {
  expect(setAspect('16:9')(composition)).toMatchObject({
    presetId: null,
    frame: { aspect: '16:9' },
  });
});

test('a new logo keeps the placement of the old one', () => {
  const logoPath = 'logos/new.png';
  expect(setLogo(logoPath)(composition).watermark).toEqual({ ...composition.watermark, logoPath });
});

test('a profile keeps the overlays, and one without a watermark removes it', () => {
  const applied = applyProfile({ ...sampleProfile, presetId: null, watermark: null })(composition);
  expect(applied).toEqual({ ...composition, presetId: null, watermark: null });
});

test('a plate found again keeps its switch', () => {
  const [known] = composition.blurRegions;
  const found = [
    { ...known.bbox, x: 0.31 },
    { x: 0, y: 0, w: 0.1, h: 0.05 },
  ];
  expect(addPlates(found, () => 'new')(composition).blurRegions).toMatchObject([
    known,
    { id: 'new', bbox: found[1], enabled: true },
  ]);
});
