import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, SliderRow } from '@/components';
import { space } from '@/constants';
import { useEditor } from '@/context/useEditor';
import { setFields } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { Hint } from './Hint';
import { Line, stretch } from './Line';
import { ModeButton } from './ModeButton';
import { Panel, type PanelProps } from './Panel';
import { RegionRow } from './RegionRow';
import { useEditProps } from './useEditProps';
import { usePlateDetection } from './usePlateDetection';
import { useSelectedItem } from './useSelectedItem';

export function BlurPanel({ project }: PanelProps) {
  const { t } = useTranslation();
  const { slider } = useEditProps();
  const { detect, detecting, found } = usePlateDetection(project);
  const drawing = useEditor((state) => state.mode === 'drawBlur');
  const selected = useSelectedItem(project.composition, 'blurRegions');
  const regions = project.composition.blurRegions;

  const setStrength = (strength: number) =>
    selected?.change({ strength }) ??
    setFields({ blurRegions: regions.map((region) => ({ ...region, strength })) });

  return (
    <Panel>
      <View style={styles.stack}>
        <Line>
          <Button
            variant="outline"
            icon="search"
            label={t('editor.blur.detect')}
            busy={detecting}
            onPress={detect}
            style={stretch}
          />
          <ModeButton mode="drawBlur" icon="square" label={t('editor.blur.draw')} />
        </Line>
        {drawing || found === null ? (
          <Hint>{t(drawing ? 'editor.blur.drawHint' : 'editor.blur.check')}</Hint>
        ) : (
          <Notice
            message={found ? t('editor.blur.found', { count: found }) : t('editor.blur.none')}
          />
        )}
      </View>
      {regions.length > 0 && (
        <>
          <View style={styles.stack}>
            {regions.map((region, index) => (
              <RegionRow
                key={region.id}
                region={region}
                name={t(`editor.blur.${region.source}`, { number: index + 1 })}
                selected={region === selected?.item}
              />
            ))}
          </View>
          <SliderRow
            label={t(
              selected || regions.length === 1
                ? 'editor.blur.strength'
                : 'editor.blur.strengthOfAll',
            )}
            range={RANGES.blurStrength}
            value={(selected?.item ?? regions[0]).strength}
            {...slider(setStrength)}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
