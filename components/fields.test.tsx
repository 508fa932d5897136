import { renderInHost, sendKey } from './testing';
import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { RANGES } from '@/domain/limits';
import { TRANSPARENT, WHITE } from '@/domain/project';
import { readNumber } from '@/domain/typedInput';
import { useIsTyping } from '@/hooks';
import { Button, ColourField, Label, SliderRow, ValueField } from '.';

jest.mock('@react-native-community/slider', () => jest.fn(() => null));

function Angle() {
  const [angle, setAngle] = useState(0);
  const typing = useIsTyping();
  return (
    <>
      <ValueField
        label="Angle"
        value={angle}
        format={String}
        read={(text) => readNumber(text, RANGES.rotationDeg)}
        onChange={setAngle}
      />
      <Label testID="state">{`${angle} ${typing}`}</Label>
      <Button label="Turn" onPress={() => setAngle(90)} />
    </>
  );
}

test('a value field commits valid text as typed, explains the rest and follows the outside', async () => {
  await renderInHost(<Angle />);
  const field = screen.getByLabelText('Angle');
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, '١٢,5');
  expect(field).toHaveDisplayValue('١٢,5');
  expect(screen.getByTestId('state')).toHaveTextContent('12.5 true');

  await fireEvent.changeText(field, '200');
  await fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('200');
  expect(screen.getByText('Enter a number from -180 to 180.')).toBeOnTheScreen();
  expect(screen.getByTestId('state')).toHaveTextContent('12.5 false');

  await fireEvent.press(screen.getByRole('button', { name: 'Turn' }));
  expect(field).toHaveDisplayValue('90');
  expect(screen.queryByText(/Enter a number/)).toBeNull();
});

describe('a slider', () => {
  const calls = { onSlide: jest.fn(), onCommit: jest.fn(), onCancel: jest.fn() };
  const native = (event, notch?) => act(async () => Slider.mock.lastCall[0][event](notch));

  beforeEach(async () => {
    jest.clearAllMocks();
    await renderInHost(
      <SliderRow label="Padding" unit="%" range={RANGES.paddingPct} value={7} {...calls} />,
    );
  });

  test('previews each move and commits once', async () => {
    await native('onSlidingStart');
    await native('onValueChange', 21);
    await native('onValueChange', 1);
    expect(screen.getByLabelText('Padding')).toHaveAccessibilityValue({ text: '0%' });
    expect(calls.onCommit).not.toHaveBeenCalled();
    await native('onSlidingComplete', 1);
    expect(calls.onSlide.mock.calls).toEqual([[10], [0]]);
    expect(calls.onCommit.mock.calls).toEqual([[0]]);
  });

  test('drops the rest of a drag after Esc', async () => {
    await native('onSlidingStart');
    await native('onValueChange', 21);
    await sendKey('Escape');
    await native('onValueChange', 31);
    await native('onSlidingComplete', 31);
    expect(calls.onCancel).toHaveBeenCalledTimes(1);
    expect(calls.onCommit).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Padding')).toHaveAccessibilityValue({ text: '7%' });
  });

  test('counts a held arrow as one change, and End as the maximum', async () => {
    await fireEvent(screen.getByLabelText('Padding'), 'focus');
    await sendKey('ArrowRight');
    await sendKey('ArrowRight', { repeat: true });
    await sendKey('ArrowRight', { phase: 'up' });
    await sendKey('End');
    await sendKey('End', { phase: 'up' });
    expect(calls.onCommit.mock.calls).toEqual([[8], [40]]);
  });
});

test('a colour field offers swatches, transparency and a hex value', async () => {
  const onChange = jest.fn();
  await renderInHost(
    <ColourField label="Canvas" value={WHITE} allowTransparent onChange={onChange} />,
  );
  expect(screen.getByRole('radio', { name: 'White' })).toBeChecked();
  await fireEvent.press(screen.getByRole('radio', { name: 'Transparent' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Custom colour' }));
  await fireEvent.changeText(screen.getByLabelText('Hex colour'), '1a2b3c');
  await fireEvent.changeText(screen.getByLabelText('Hex colour'), 'teal');
  expect(onChange.mock.calls).toEqual([[TRANSPARENT], ['#1A2B3C']]);
});
