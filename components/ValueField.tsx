import { useState } from 'react';
import type { Reading } from '@/domain/typedInput';
import { describeProblem } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Value> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'
> {
  value: Value;
  format(value: Value): string;
  read(text: string): Reading<Value>;
  /** Each keystroke that leaves a valid value. */
  onChange(value: Value): void;
  /** The field was left, by Enter, Esc or a tap elsewhere. */
  onDone?(): void;
}

/** A field for a typed value. What was typed stays until the value changes from outside. */
export function ValueField<Value>({
  value,
  format,
  read,
  onChange,
  onDone,
  ...rest
}: Props<Value>) {
  const [typed, setTyped] = useState<{ text: string; sent: Value } | null>(null);
  const [seen, setSeen] = useState(value);
  if (!Object.is(seen, value)) {
    setSeen(value);
    if (typed && !Object.is(typed.sent, value)) setTyped(null);
  }
  const problem = typed ? read(typed.text).problem : undefined;

  function type(text: string) {
    const reading = read(text);
    setTyped({ text, sent: reading.problem ? value : reading.value });
    if (!reading.problem) onChange(reading.value);
  }

  function leave() {
    if (!problem) setTyped(null);
    onDone?.();
  }

  return (
    <TextField
      returnKeyType={rest.multiline ? 'default' : 'done'}
      {...rest}
      value={typed?.text ?? format(value)}
      error={problem && describeProblem(problem)}
      onChangeText={type}
      onBlur={leave}
    />
  );
}
