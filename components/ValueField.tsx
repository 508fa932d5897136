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
  /** A valid text that may be the start of another. It is sent when the field is left. */
  mayGrow?(text: string): boolean;
  /** The field was left, by Enter, Esc or a tap elsewhere. */
  onDone?(): void;
}

/** A field for a typed value. What was typed stays until the value changes from outside. */
export function ValueField<Value>({
  value,
  format,
  read,
  onChange,
  mayGrow,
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
    const ready = !reading.problem && !mayGrow?.(text);
    setTyped({ text, sent: ready ? reading.value : value });
    if (ready) onChange(reading.value);
  }

  function leave() {
    const waiting = typed && mayGrow?.(typed.text) ? read(typed.text) : null;
    if (waiting && !waiting.problem) onChange(waiting.value);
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
