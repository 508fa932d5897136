import { renderInHost, sendKey } from '@/components/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Failure } from '@/domain/failure';
import { launch, settle } from '@/stores/testing/session';
import { editPreset } from './presetDialogs';

const DISCARD = 'Discard your changes?';
let app;

const rest = () => act(settle);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const customPresets = () => app.catalog.store.getState().presets.filter(({ builtIn }) => !builtIn);

/** Holds the next call of a storage method, until the test lets it go on or fail. */
function hold(method) {
  const { presets } = app.services;
  const real = presets[method];
  const gate = {};
  const opened = new Promise((resolve, reject) => Object.assign(gate, { resolve, reject }));
  jest.spyOn(presets, method).mockImplementationOnce((...all) => opened.then(() => real(...all)));
  return gate;
}

async function submit() {
  await act(async () => void editPreset(app));
  for (const [label, text] of Object.entries({ Name: 'Banner', Width: '1200', Height: '900' })) {
    await fireEvent.changeText(screen.getByLabelText(new RegExp(`^${label}`)), text);
  }
  await sendKey('Enter');
  await rest();
}

beforeEach(async () => {
  app = await launch();
  await renderInHost(null);
});

test.each(['save', 'list', 'projectIdsUsing'])(
  'the row appears as the form closes, however slow %s is',
  async (method) => {
    const gate = hold(method);
    await submit();
    expect(screen.getByTestId('preset-form')).toBeTruthy();
    expect(customPresets()).toEqual([]);
    gate.resolve();
    await rest();
    expect(screen.queryByTestId('preset-form')).toBeNull();
    expect(customPresets()).toMatchObject([{ name: 'Banner' }]);
  },
);

test('closing during a save asks nothing, and the preset is saved', async () => {
  const gate = hold('save');
  await submit();
  await sendKey('Escape');
  expect(screen.queryByText(DISCARD)).toBeNull();
  gate.resolve();
  await rest();
  expect(screen.queryByText(DISCARD)).toBeNull();
  expect(customPresets()).toMatchObject([{ name: 'Banner' }]);
});

test('a save that fails after closing says why, and the text can be kept', async () => {
  const gate = hold('save');
  await submit();
  await sendKey('Escape');
  gate.reject(new Failure('storageFull'));
  await rest();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Not enough storage/);
  await press('Cancel');
  await rest();
  expect(screen.getByDisplayValue('Banner')).toBeTruthy();
  await sendKey('Enter');
  await rest();
  expect(customPresets()).toMatchObject([{ name: 'Banner' }]);
});
