import { renderInHost, sendKey } from '@/components/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppContext } from '@/context/AppContext';
import { setFields } from '@/domain/edits';
import { Failure } from '@/domain/failure';
import { launch, settle } from '@/stores/testing/session';
import { ExportSheet } from './ExportSheet';

jest.mock('@/context/input', () => ({ DragSource: ({ children }) => children }));
jest.mock('@/hooks/anchor', () => ({ measureAnchor: async () => ({ x: 5, y: 6, w: 7, h: 8 }) }));

const destinations = {
  saveToPhotos: jest.fn(),
  share: jest.fn(),
  offer: async () => ({ uri: 'file:///offered', release() {} }),
};
const openSystemSettings = jest.fn();
const close = jest.fn();
let app;
let id;

const rest = () => act(settle);
const press = async (name, role = 'button') => {
  await fireEvent.press(screen.getByRole(role, { name }));
  await rest();
};
const savedFiles = () => destinations.saveToPhotos.mock.calls.map(([file]) => file);

async function showSheet() {
  await renderInHost(
    <AppContext value={app}>
      <ExportSheet project={app.project(id)} close={close} />
    </AppContext>,
  );
  await rest();
}

const finishCutOut = async () => {
  await act(() => app.runs[0].finish());
  await rest();
};

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launch();
  Object.assign(app.services, { destinations, photos: { openSystemSettings } });
  id = await app.importPhoto();
  await app.editor.open(id);
});

afterEach(() => app.editor.close());

test('acceptance 10: a denied photo library shows a message, and Share still works', async () => {
  destinations.saveToPhotos.mockRejectedValueOnce(new Failure('photosDenied'));
  await finishCutOut();
  await showSheet();

  await press('Save to Photos');
  expect(screen.getByText(/Saving to Photos is not allowed/)).toBeOnTheScreen();
  expect(close).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);

  await press('Share');
  expect(destinations.share.mock.calls).toEqual([[savedFiles()[0], { x: 5, y: 6, w: 7, h: 8 }]]);
});

test('Save waits for the cut-out, and saves once, in the format chosen last', async () => {
  await showSheet();
  expect(screen.getByText('Waiting for the cut-out…')).toBeOnTheScreen();
  await press('Save to Photos');
  await sendKey('Enter');
  await press('PNG', 'radio');
  await press('WebP', 'radio');
  expect(savedFiles()).toEqual([]);

  await finishCutOut();
  await sendKey('Enter');
  expect(savedFiles().map((file) => file.mimeType)).toEqual(['image/webp']);
  expect(app.jobs.map((job) => job.format)).not.toContain('png');
  expect(app.jobs.at(-1).maskPaths).toHaveLength(2);
  expect(close).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Image saved')).toBeOnTheScreen();
});

test('the uncut photo is saved only when asked for after removal has failed', async () => {
  await showSheet();
  await press('Save to Photos');
  await act(() => app.runs[0].crash());
  await rest();
  await press('Retry');
  expect(savedFiles()).toEqual([]);
  await press('Save to Photos');
  expect(savedFiles()).toHaveLength(1);
});

test('closing the sheet withdraws a save that is still waiting', async () => {
  await showSheet();
  await press('Save to Photos');
  await screen.unmount();
  await finishCutOut();
  expect(savedFiles()).toEqual([]);
});

test('a file that could not be made, and one that could not be saved, can be retried', async () => {
  await finishCutOut();
  jest.spyOn(app.services.renderer, 'render').mockRejectedValueOnce(new Failure('outOfMemory'));
  destinations.saveToPhotos.mockRejectedValueOnce(new Failure('storageFull'));
  await showSheet();
  expect(screen.getByText(/not enough memory/)).toBeOnTheScreen();

  await press('Retry');
  await press('Save to Photos');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  await press('Retry');
  expect(savedFiles()).toHaveLength(2);
  expect(close).toHaveBeenCalledTimes(1);
});

test('a save during the search for a quality gets the file that fits', async () => {
  await finishCutOut();
  app.editor.edit(setFields({ presetId: 'etsy-square' }));
  let held = Promise.resolve();
  let release;
  jest.spyOn(app.services.renderer, 'render').mockImplementation(async ({ quality }) => {
    await held;
    return { bytes: new Uint8Array(quality * 20_000), enlargement: 1 };
  });
  await showSheet();
  expect(screen.getByText('1.8 MB')).toBeOnTheScreen();

  held = new Promise((resolve) => (release = resolve));
  await press('Lower the quality to fit');
  await press('Save to Photos');
  release();
  await rest();
  expect(savedFiles().map((file) => file.bytes.length)).toEqual([1_000_000]);
});

test('it starts from the settings, and goes back to them after an export', async () => {
  await finishCutOut();
  await app.settings.change({ defaultFormat: 'webp', defaultQuality: 70 });
  await showSheet();
  expect(app.jobs.at(-1)).toMatchObject({ format: 'webp', quality: 70 });

  await press('PNG', 'radio');
  await press('Save to Photos');
  await screen.unmount();
  await showSheet();
  expect(screen.getByRole('radio', { name: 'WebP' })).toBeChecked();
});
