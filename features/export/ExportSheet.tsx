import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Segmented, showToast, SliderRow } from '@/components';
import { FORMAT_OPTIONS } from '@/config/formats';
import { space } from '@/constants';
import { RuleHints } from '@/context/RuleHints';
import { useExportChoices } from '@/context/useExportChoices';
import { RANGES } from '@/domain/limits';
import { segmentationState, TRANSPARENT, type Project } from '@/domain/project';
import { useCommands, useShortcutText } from '@/hooks';
import { describeFailure, formatNumber } from '@/i18n';
import { DeliveryFailure } from './DeliveryFailure';
import { FileSummary } from './FileSummary';
import { useDelivery } from './useDelivery';
import { useExportFile } from './useExportFile';

const VISIBLE_ENLARGEMENT = 2;

export function ExportSheet({ project, close }: { project: Project; close(): void }) {
  const { t } = useTranslation();
  const { choices, choose, fitting } = useExportChoices(project.id);
  const { maker, making, retry } = useExportFile(project);
  const { send, sendingTo, failure, clearFailure, shareButton } = useDelivery(
    project.id,
    maker,
    () => {
      close();
      showToast({ kind: 'success', message: t('export.saved') });
    },
  );
  const result = making.status === 'ready' ? making.result : undefined;
  const failed = making.status === 'failed';
  const transparent = project.composition.frame.canvasColor === TRANSPARENT;
  const saveShortcut = useShortcutText('confirm');

  useCommands({ confirm: { run: () => (failed ? retry() : void send('photos')) } });

  return (
    <>
      <FileSummary project={project} making={making} fitting={fitting} />
      <Segmented
        label={t('export.format')}
        options={FORMAT_OPTIONS}
        value={choices.format}
        disabled={fitting}
        onChange={(format) => {
          clearFailure();
          choose({ format });
        }}
      />
      <SliderRow
        label={t('export.quality')}
        range={RANGES.quality}
        value={choices.quality}
        disabled={fitting || choices.format === 'png'}
        onCommit={(quality) => choose({ quality })}
      />
      {segmentationState(project) === 'failed' && <Notice message={t('export.uncut')} />}
      {transparent && choices.format === 'jpeg' && <Notice message={t('export.flattened')} />}
      {result && result.enlargement > VISIBLE_ENLARGEMENT && (
        <Notice
          message={t('export.enlarged', {
            times: formatNumber(Math.ceil(10 * result.enlargement) / 10),
          })}
        />
      )}
      <RuleHints project={project} bytes={result?.file.bytes.length} />
      {failed && (
        <Notice
          tone="error"
          message={describeFailure(making.error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {failure && <DeliveryFailure error={failure.error} onRetry={() => void send(failure.to)} />}
      <View style={styles.actions}>
        <Button
          ref={shareButton}
          variant="outline"
          icon="share"
          label={t('export.share')}
          busy={sendingTo === 'share'}
          disabled={failed}
          onPress={() => void send('share')}
          style={styles.action}
        />
        <Button
          testID="export-save"
          icon="download"
          label={t('export.save')}
          tooltip={t('export.save')}
          shortcut={saveShortcut}
          busy={sendingTo === 'photos'}
          disabled={failed}
          onPress={() => void send('photos')}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
