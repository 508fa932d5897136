import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColourField, SliderRow, ValueField } from '@/components';
import { useApp } from '@/context/AppContext';
import { newLabel } from '@/domain/defaults';
import { addItem } from '@/domain/items';
import { MAX_LABEL_LENGTH, RANGES } from '@/domain/limits';
import { readText } from '@/domain/typedInput';
import { OverlayList } from './OverlayList';
import { Panel, type PanelProps } from './Panel';
import { useEditProps } from './useEditProps';
import { useSelectedItem } from './useSelectedItem';

const NAME_LENGTH = 16;

function shorten(text: string): string {
  const characters = [...text];
  return characters.length > NAME_LENGTH ? `${characters.slice(0, NAME_LENGTH).join('')}…` : text;
}

export function TextPanel({ project: { composition } }: PanelProps) {
  const { t } = useTranslation();
  const { editor, services } = useApp();
  const { slider, choice } = useEditProps();
  const selected = useSelectedItem(composition, 'labels');
  const [justAddedId, setJustAddedId] = useState<string | null>(null);
  const { labels } = composition;

  function add() {
    const id = services.newId();
    setJustAddedId(id);
    editor.edit(addItem('labels', newLabel(id, t('editor.text.new'), labels.length)));
    editor.select({ kind: 'labels', id });
  }

  return (
    <Panel>
      <OverlayList
        kind="labels"
        label={t('editor.text.list')}
        entries={labels.map(({ id, text }) => ({ id, name: shorten(text) }))}
        selectedId={selected?.item.id}
        addLabel={t('editor.text.add')}
        hint={t(labels.length === 0 ? 'editor.text.empty' : 'editor.text.select')}
        onAdd={add}
      />
      {selected && (
        <>
          <ValueField
            key={selected.item.id}
            testID="label-field"
            label={t('editor.text.field')}
            value={selected.item.text}
            format={String}
            read={(text) => readText(text, MAX_LABEL_LENGTH)}
            autoFocus={selected.item.id === justAddedId}
            selectTextOnFocus={selected.item.id === justAddedId}
            onChange={(text) => editor.edit(selected.change({ text }), `text:${selected.item.id}`)}
            onDone={() => {
              editor.endBurst();
              setJustAddedId(null);
            }}
          />
          <SliderRow
            label={t('editor.size')}
            unit={t('editor.units.pt')}
            range={RANGES.labelSizePt}
            value={selected.item.sizePt}
            {...slider((sizePt) => selected.change({ sizePt }))}
          />
          <ColourField
            label={t('editor.colour')}
            value={selected.item.color}
            {...choice((color: string) => selected.change({ color }))}
          />
        </>
      )}
    </Panel>
  );
}
