import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Label } from '@/components';
import { palette, radii, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { canvasSize } from '@/domain/framing';
import type { Project } from '@/domain/project';
import { BYTES_PER_MEGABYTE } from '@/domain/rules';
import { awaitsMask } from '@/domain/subject';
import { useWideLayout } from '@/hooks';
import { formatNumber, i18n } from '@/i18n';
import type { Making } from './fileMaker';
import { FilePreview } from './FilePreview';

/** Rounds up, so that a file over a limit never reads as within it. */
function describeBytes(bytes: number): string {
  if (bytes <= BYTES_PER_MEGABYTE - 1000) {
    return i18n.t('export.kilobytes', { size: formatNumber(Math.ceil(bytes / 1000)) });
  }
  const tenths = Math.ceil((10 * bytes) / BYTES_PER_MEGABYTE);
  return i18n.t('export.megabytes', { size: formatNumber(tenths / 10) });
}

interface Props {
  project: Project;
  making: Making;
  fitting: boolean;
}

export function FileSummary({ project, making, fitting }: Props) {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const presets = useStore(useApp().catalog.store, (state) => state.presets);
  const { width, height } = canvasSize(project.composition, project.source, presets);
  const file = making.status === 'ready' ? making.result.file : undefined;
  const activity = t(`export.${awaitsMask(project) ? 'waiting' : fitting ? 'fitting' : 'making'}`);

  return (
    <View style={styles.summary}>
      <FilePreview file={file} />
      <View style={styles.facts}>
        <Label weight="semibold">
          {t('export.pixels', { width: formatNumber(width), height: formatNumber(height) })}
        </Label>
        <Label
          testID="export-status"
          role="status"
          aria-live="polite"
          variant="control"
          tone="quiet"
        >
          {making.status === 'making' ? activity : file && describeBytes(file.bytes.length)}
        </Label>
        {making.status === 'making' && (
          <View
            role="progressbar"
            aria-label={activity}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * making.progress)}
            style={styles.track}
          >
            <View style={[styles.progress, { width: `${100 * making.progress}%` }]} />
          </View>
        )}
        {file && wide && (
          <Label variant="small" tone="quiet">
            {t('export.dragHint')}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, gap: space.xs },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: palette.track },
  progress: { height: 4, borderRadius: radii.pill, backgroundColor: palette.sage },
});
