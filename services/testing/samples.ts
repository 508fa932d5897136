// One of everything that a library holds. The stored library in tests/fixtures holds the same.
import type { Preset, Profile, Project } from '@/domain/project';

export const samplePreset: Preset = {
  id: 'banner',
  name: `Shop's "banner"`,
  marketplace: 'متجري',
  width: 1200,
  height: 900,
  builtIn: false,
};

export const sampleProfile: Profile = {
  id: 'brand',
  name: 'Brand 👍',
  isDefault: true,
  presetId: samplePreset.id,
  frame: {
    aspect: '4:3',
    canvasColor: '#F0E8D8',
    paddingPct: 12.5,
    cornerStyle: 'rounded',
    cornerRadiusPct: 8,
  },
  watermark: {
    logoPath: 'logos/brand.png',
    position: 'br',
    opacity: 0.5,
    sizePct: 20,
    background: 'none',
  },
};

export function sampleProject(id = 'mugs', updatedAt = '2027-01-02T10:30:00.000Z'): Project {
  const folder = `projects/${id}`;
  return {
    id,
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt,
    source: {
      path: `${folder}/source.jpg`,
      previewPath: `${folder}/preview.jpg`,
      width: 32,
      height: 24,
    },
    thumbnailPath: `${folder}/thumbnail.jpg`,
    removal: {
      run: 'done',
      failure: null,
      interruptions: 1,
      objects: [
        { id: 'left', bbox: { x: 0, y: 0.25, w: 0.5, h: 0.5 }, maskPath: `${folder}/left.png` },
        { id: 'right', bbox: { x: 0.5, y: 0.25, w: 0.5, h: 0.5 }, maskPath: `${folder}/right.png` },
      ],
    },
    composition: {
      removeBackground: true,
      droppedObjectIds: ['right'],
      edgeRefinePx: 2,
      strokes: [
        {
          brush: 'erase',
          width: 0.05,
          points: [
            { x: 0.1, y: 0.2 },
            { x: 0.3, y: 0.4 },
          ],
        },
      ],
      presetId: samplePreset.id,
      frame: sampleProfile.frame,
      rotationDeg: -37.5,
      watermark: {
        logoPath: 'logos/stamp.png',
        position: 'tl',
        opacity: 0.8,
        sizePct: 15,
        background: '#FFFFFF',
      },
      labels: [
        { id: 'note', text: `it's\0 "خدش" 傷 👍`, color: '#111111', sizePt: 48, x: 0.2, y: 0.9 },
      ],
      arrows: [
        {
          id: 'chip',
          x1: 0.1,
          y1: 0.8,
          x2: 0.4,
          y2: 0.5,
          color: '#D03030',
          thicknessPx: 6,
          head: 'double',
        },
      ],
      blurRegions: [
        {
          id: 'plate',
          source: 'auto',
          bbox: { x: 0.3, y: 0.6, w: 0.2, h: 0.1 },
          enabled: false,
          strength: 25,
        },
      ],
    },
  };
}
