import { useTranslation } from 'react-i18next';
import { ColourField, Notice, Segmented, SliderRow } from '@/components';
import { CANVAS_SWATCHES } from '@/constants';
import { RuleHints } from '@/context/RuleHints';
import { setAspect, setFrame } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { ASPECTS, CORNER_STYLES, WHITE, type FrameSettings } from '@/domain/project';
import { Field } from './Field';
import { Panel, type PanelProps } from './Panel';
import { PresetPicker } from './PresetPicker';
import { ProfileButtons } from './ProfileButtons';
import { useEditProps } from './useEditProps';

export function FramePanel({ project }: PanelProps) {
  const { t } = useTranslation();
  const { slider, choice } = useEditProps();
  const { composition } = project;
  const { frame, presetId } = composition;

  return (
    <Panel>
      <PresetPicker presetId={presetId} />
      <RuleHints project={project} />
      <SliderRow
        label={t('editor.frame.padding')}
        unit="%"
        range={RANGES.paddingPct}
        value={frame.paddingPct}
        {...slider((paddingPct) => setFrame({ paddingPct }))}
      />
      <ColourField
        label={t('editor.frame.canvasColour')}
        value={frame.canvasColor}
        swatches={CANVAS_SWATCHES}
        allowTransparent
        {...choice((canvasColor: string) => setFrame({ canvasColor }))}
      />
      <Field label={t('editor.frame.aspect')}>
        <Segmented
          label={t('editor.frame.aspect')}
          options={ASPECTS.map((value) => ({
            value,
            label: value === 'free' ? t('editor.frame.free') : value,
          }))}
          value={presetId ? null : frame.aspect}
          {...choice(setAspect)}
        />
      </Field>
      <Field label={t('editor.frame.corners')}>
        <Segmented
          label={t('editor.frame.corners')}
          options={CORNER_STYLES.map((value) => ({ value, label: t(`editor.frame.${value}`) }))}
          value={frame.cornerStyle}
          {...choice((cornerStyle: FrameSettings['cornerStyle']) => setFrame({ cornerStyle }))}
        />
        {frame.cornerStyle === 'rounded' && (
          <>
            <SliderRow
              label={t('editor.frame.radius')}
              unit="%"
              range={RANGES.cornerRadiusPct}
              value={frame.cornerRadiusPct}
              {...slider((cornerRadiusPct) => setFrame({ cornerRadiusPct }))}
            />
            {frame.canvasColor === WHITE && <Notice message={t('editor.frame.whiteOnWhite')} />}
          </>
        )}
      </Field>
      <ProfileButtons composition={composition} />
    </Panel>
  );
}
