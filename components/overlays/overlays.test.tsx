import { renderInHost, sendKey } from '../testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { useCommands } from '@/hooks';
import {
  askForName,
  askToConfirm,
  Button,
  chooseAction,
  openSheet,
  showToast,
  TextField,
} from '..';
import { placeBeside } from './placement';

const QUESTION = { title: 'Delete it?', confirmLabel: 'Delete' };
const rotate = jest.fn();

function Page() {
  useCommands({ rotateRight: { run: rotate } });
  return <Button label="Beneath" />;
}

async function open(ask) {
  const answered = jest.fn();
  await act(async () => void ask().then(answered));
  return answered;
}

const resize = (width, height) =>
  act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

beforeEach(async () => {
  jest.restoreAllMocks();
  rotate.mockClear();
  await renderInHost(<Page />);
});

test('a dialog hides the page and takes its keys until Enter confirms', async () => {
  const answered = await open(() => askToConfirm(QUESTION));
  expect(screen.queryByRole('button', { name: 'Beneath' })).toBeNull();
  await sendKey('r');
  await sendKey('Enter', { repeat: true });
  expect(rotate).not.toHaveBeenCalled();
  expect(answered).not.toHaveBeenCalled();
  await sendKey('Enter');
  await sendKey('r');
  expect(answered).toHaveBeenCalledWith(true);
  expect(rotate).toHaveBeenCalledTimes(1);
});

test('Esc, the scrim and Android back each close only the top overlay', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const answers = [];
  for (let count = 0; count < 3; count++) answers.push(await open(() => askToConfirm(QUESTION)));
  const settled = () => answers.map((answered) => answered.mock.calls[0]?.[0]);

  await sendKey('Escape');
  expect(settled()).toEqual([undefined, undefined, false]);
  await fireEvent.press(screen.getAllByTestId('scrim', { includeHiddenElements: true }).at(-1));
  expect(settled()).toEqual([undefined, false, false]);
  await act(async () => void listen.mock.lastCall[1]());
  expect(settled()).toEqual([false, false, false]);
});

test('a name is refused while empty, then trimmed', async () => {
  const answered = await open(() => askForName({ title: 'Rename', label: 'Name' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('This cannot be empty.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Name'), '  Mugs ');
  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(answered.mock.calls).toEqual([['Mugs']]);
});

test('arrows wrap around a menu, and Enter runs the action', async () => {
  const run = jest.fn();
  const actions = [
    { id: 'copy', label: 'Copy' },
    { id: 'delete', label: 'Delete', run },
  ];
  const answered = await open(() => chooseAction({ title: 'Mug', actions }));
  for (const key of ['ArrowDown', 'ArrowUp', 'Enter']) await sendKey(key);
  expect(run).toHaveBeenCalledTimes(1);
  expect(answered).toHaveBeenCalledWith('delete');
});

test('a sheet opens once, owns its commands and survives a resize', async () => {
  const own = jest.fn();
  function Content() {
    useCommands({ rotateRight: { run: own } });
    return <TextField label="Note" />;
  }
  const sheet = () => openSheet({ id: 'notes', title: 'Notes', render: () => <Content /> });
  await resize(390, 844);
  const closed = [await open(sheet), await open(sheet)];
  const field = screen.getByLabelText('Note');
  await resize(1194, 834);
  expect(screen.getByLabelText('Note')).toBe(field);

  await sendKey('r');
  expect([own.mock.calls.length, rotate.mock.calls.length]).toEqual([1, 0]);
  await sendKey('Escape');
  expect(closed.map((call) => call.mock.calls.length)).toEqual([1, 1]);
});

test('a new toast replaces the old, and its action closes it', async () => {
  const onPress = jest.fn();
  await act(async () => showToast({ message: 'Saved' }));
  await act(async () => showToast({ message: 'Failed', action: { label: 'Retry', onPress } }));
  expect(screen.getByTestId('toast')).toHaveTextContent('Failed');
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a popover flips above a low anchor and stays inside the window', () => {
  const place = (x, y) =>
    placeBeside(
      { x, y, w: 40, h: 40 },
      { width: 300, height: 200 },
      { x: 0, y: 0, w: 800, h: 600 },
    );
  expect(place(0, 0)).toEqual({ start: 0, top: 46 });
  expect(place(760, 560)).toEqual({ start: 500, top: 354 });
});
