import { useTranslation } from 'react-i18next';
import { ColourField, Segmented, SliderRow } from '@/components';
import { useApp } from '@/context/AppContext';
import { newArrow } from '@/domain/defaults';
import { addItem } from '@/domain/items';
import { RANGES } from '@/domain/limits';
import { ARROW_HEADS, type Arrow } from '@/domain/project';
import { OverlayList } from './OverlayList';
import { Panel, type PanelProps } from './Panel';
import { useEditProps } from './useEditProps';
import { useSelectedItem } from './useSelectedItem';

export function ArrowPanel({ project: { composition } }: PanelProps) {
  const { t } = useTranslation();
  const { editor, services } = useApp();
  const { slider, choice } = useEditProps();
  const selected = useSelectedItem(composition, 'arrows');
  const { arrows } = composition;

  function add() {
    const id = services.newId();
    editor.edit(addItem('arrows', newArrow(id, arrows.length)));
    editor.select({ kind: 'arrows', id });
  }

  return (
    <Panel>
      <OverlayList
        kind="arrows"
        label={t('editor.arrow.list')}
        entries={arrows.map(({ id }, index) => ({
          id,
          name: t('editor.arrow.name', { number: index + 1 }),
        }))}
        selectedId={selected?.item.id}
        addLabel={t('editor.arrow.add')}
        hint={t(arrows.length === 0 ? 'editor.arrow.empty' : 'editor.arrow.select')}
        onAdd={add}
      />
      {selected && (
        <>
          <ColourField
            label={t('editor.colour')}
            value={selected.item.color}
            {...choice((color: string) => selected.change({ color }))}
          />
          <SliderRow
            label={t('editor.arrow.thickness')}
            unit={t('editor.units.px')}
            range={RANGES.arrowThicknessPx}
            value={selected.item.thicknessPx}
            {...slider((thicknessPx) => selected.change({ thicknessPx }))}
          />
          <Segmented
            label={t('editor.arrow.head')}
            options={ARROW_HEADS.map((value) => ({ value, label: t(`editor.arrow.${value}`) }))}
            value={selected.item.head}
            {...choice((head: Arrow['head']) => selected.change({ head }))}
          />
        </>
      )}
    </Panel>
  );
}
