import { renderInHost, sendKey } from './testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { COMMAND_IDS, commandFor, COMMANDS } from '@/config/keymap';
import { setCommandKeyLabel, useCommands, useShiftKey } from '@/hooks';
import { Button, CommandButton, ShortcutList, SwitchRow } from '.';

function Layer({ active, children = null, ...handlers }) {
  useCommands(handlers, { active });
  return children;
}

test('no command hides the key of another', () => {
  for (const id of COMMAND_IDS) {
    for (const { key, command = false, shift } of COMMANDS[id].keys) {
      for (const held of shift === 'any' ? [true, false] : [Boolean(shift)]) {
        expect(commandFor({ key, command, shift: held, alt: false })).toBe(id);
      }
    }
  }
});

test('the inner layer wins, and a disabled or inactive one falls through', async () => {
  const [outer, inner] = [jest.fn(), jest.fn()];
  const page = (enabled, active) => (
    <Layer rotateRight={{ run: outer }}>
      <Layer active={active} rotateRight={{ run: inner, enabled }} />
    </Layer>
  );
  await renderInHost(page(true, true));
  await sendKey('r');
  expect([inner.mock.calls.length, outer.mock.calls.length]).toEqual([1, 0]);
  for (const next of [page(false, true), page(true, false)]) {
    await screen.rerender(<>{next}</>);
    await sendKey('r');
  }
  expect([inner.mock.calls.length, outer.mock.calls.length]).toEqual([1, 2]);
  expect(await sendKey('r', { command: true })).toBe(false);
});

test('a text field keeps every key but export, and paste is never taken', async () => {
  const run = jest.fn();
  await renderInHost(<Layer undo={{ run }} delete={{ run }} paste={{ run }} export={{ run }} />);
  expect(await sendKey('z', { command: true, typing: true })).toBe(false);
  expect(await sendKey('Backspace', { typing: true })).toBe(false);
  expect(await sendKey('v', { command: true })).toBe(false);
  expect(run).not.toHaveBeenCalled();
  expect(await sendKey('e', { command: true, typing: true })).toBe(true);
});

test('a held key repeats a nudge, but compares once and releases once', async () => {
  const [nudge, run, release] = [jest.fn(), jest.fn(), jest.fn()];
  await renderInHost(<Layer moveLeft={{ run: nudge }} compare={{ run, release }} />);
  for (const key of ['ArrowLeft', 'c']) {
    await sendKey(key);
    await sendKey(key, { repeat: true });
  }
  expect(release).not.toHaveBeenCalled();
  await sendKey('c', { phase: 'up' });
  expect([nudge, run, release].map((call) => call.mock.calls.length)).toEqual([2, 1, 1]);
});

test('Shift can be read outside React', async () => {
  await sendKey('Shift', { shift: true });
  expect(useShiftKey.getState()).toBe(true);
  await sendKey('Shift', { phase: 'up' });
  expect(useShiftKey.getState()).toBe(false);
});

test('a focused button keeps Enter until it is disabled', async () => {
  const run = jest.fn();
  const page = (disabled) => (
    <Layer confirm={{ run }}>
      <Button label="Go" disabled={disabled} />
    </Layer>
  );
  await renderInHost(page(false));
  await fireEvent(screen.getByRole('button'), 'focus');
  expect(await sendKey('Enter')).toBe(false);
  await screen.rerender(<>{page(true)}</>);
  await sendKey('Enter');
  expect(run).toHaveBeenCalledTimes(1);
});

test('Space toggles a focused switch', async () => {
  const onChange = jest.fn();
  await renderInHost(<SwitchRow label="Remove" value onChange={onChange} />);
  await fireEvent(screen.getByRole('switch', { checked: true }), 'focus');
  await sendKey(' ');
  await sendKey(' ', { phase: 'up' });
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('a command button runs the latest handler and re-renders only when enabled flips', async () => {
  const [rendered, first, latest] = [jest.fn(), jest.fn(), jest.fn()];
  const button = (
    <Profiler id="undo" onRender={rendered}>
      <CommandButton command="undo" />
    </Profiler>
  );
  await renderInHost(<Layer undo={{ run: first }}>{button}</Layer>);
  rendered.mockClear();
  await screen.rerender(
    <>
      <Layer undo={{ run: latest }} redo={{ run: first }}>
        {button}
      </Layer>
    </>,
  );
  expect(rendered).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect([first.mock.calls.length, latest.mock.calls.length]).toEqual([0, 1]);
  await screen.rerender(
    <>
      <Layer undo={{ run: latest, enabled: false }}>{button}</Layer>
    </>,
  );
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test("the shortcut list uses the platform's command key", async () => {
  await renderInHost(<ShortcutList />);
  expect(screen.getByText('Ctrl+Shift+Z')).toBeOnTheScreen();
  await act(async () => setCommandKeyLabel('⌘'));
  expect(screen.getByText('⇧⌘Z')).toBeOnTheScreen();
});
