import { useState } from 'react';
import { View } from 'react-native';
import type { Anchor } from '@/hooks/anchor';
import { useCommands } from '@/hooks/useCommands';
import { MenuItem, type MenuEntry } from './MenuItem';
import { present } from './stack';

interface Action<Id> extends MenuEntry {
  id: Id;
  /** Called inside the tap, which a browser's file picker and share sheet need. */
  run?(): void;
}

interface Choice<Id> {
  title: string;
  actions: readonly Action<Id>[];
  anchor?: Anchor;
}

function Menu<Id extends string>({
  title,
  actions,
  answer,
}: Choice<Id> & { answer(id: Id): void }) {
  const [current, setCurrent] = useState(-1);

  function choose({ id, run }: Action<Id>) {
    answer(id);
    run?.();
  }

  useCommands({
    moveDown: { run: () => setCurrent((index) => (index + 1) % actions.length) },
    moveUp: { run: () => setCurrent((index) => (index > 0 ? index : actions.length) - 1) },
    confirm: { run: () => choose(actions[current]), enabled: current >= 0 },
  });

  return (
    <View role="menu" aria-label={title}>
      {actions.map((action, index) => (
        <MenuItem
          key={action.id}
          entry={action}
          current={index === current}
          onFocus={() => setCurrent(index)}
          onPress={() => choose(action)}
        />
      ))}
    </View>
  );
}

export const chooseAction = <Id extends string>(choice: Choice<Id>): Promise<Id | null> =>
  present<Id | null>({
    // A long press on Android reports a right click too.
    id: `menu:${choice.title}`,
    kind: 'menu',
    title: choice.title,
    anchor: choice.anchor,
    dismissed: null,
    render: (answer) => <Menu<Id> {...choice} answer={answer} />,
  });
