import { Button, Chip, CommandButton } from '@/components';
import { useApp } from '@/context/AppContext';
import { Hint } from './Hint';
import { Line, stretch } from './Line';

interface Props {
  kind: 'labels' | 'arrows';
  label: string;
  entries: readonly { id: string; name: string }[];
  selectedId: string | undefined;
  addLabel: string;
  /** Says what to do while nothing is selected. */
  hint: string;
  onAdd(): void;
}

/** Adds labels or arrows, and lists them to select from. */
export function OverlayList({ kind, label, entries, selectedId, addLabel, hint, onAdd }: Props) {
  const { editor } = useApp();
  return (
    <>
      <Line>
        <Button
          variant={entries.length === 0 ? 'filled' : 'outline'}
          icon="plus"
          label={addLabel}
          onPress={onAdd}
          style={stretch}
        />
        {entries.length > 0 && (
          <>
            <CommandButton command="duplicate" />
            <CommandButton command="delete" />
          </>
        )}
      </Line>
      {entries.length > 0 && (
        <Line role="radiogroup" aria-label={label}>
          {entries.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === selectedId}
              onPress={() => editor.select({ kind, id })}
            />
          ))}
        </Line>
      )}
      {!selectedId && <Hint>{hint}</Hint>}
    </>
  );
}
