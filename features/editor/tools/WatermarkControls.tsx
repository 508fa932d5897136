import { useTranslation } from 'react-i18next';
import { ColourField, SliderRow, SwitchRow } from '@/components';
import { useApp } from '@/context/AppContext';
import { setWatermark } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { WHITE, type Watermark } from '@/domain/project';
import { PositionPicker } from './PositionPicker';
import { useEditProps } from './useEditProps';

export function WatermarkControls({ watermark }: { watermark: Watermark }) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const { slider, choice } = useEditProps();
  const onPlate = watermark.background !== 'none';

  return (
    <>
      <PositionPicker value={watermark.position} />
      <SliderRow
        label={t('editor.watermark.opacity')}
        unit="%"
        range={RANGES.watermarkOpacityPct}
        value={Math.round(watermark.opacity * 100)}
        {...slider((percent) => setWatermark({ opacity: percent / 100 }))}
      />
      <SliderRow
        label={t('editor.size')}
        unit="%"
        range={RANGES.watermarkSizePct}
        value={watermark.sizePct}
        {...slider((sizePct) => setWatermark({ sizePct }))}
      />
      <SwitchRow
        label={t('editor.watermark.plate')}
        value={onPlate}
        onChange={(on) => editor.edit(setWatermark({ background: on ? WHITE : 'none' }))}
      />
      {onPlate && (
        <ColourField
          label={t('editor.watermark.plateColour')}
          value={watermark.background}
          {...choice((background: string) => setWatermark({ background }))}
        />
      )}
    </>
  );
}
