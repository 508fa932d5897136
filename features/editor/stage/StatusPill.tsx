import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Label, Spinner } from '@/components';
import { palette, radii, shadows, space, TOUCH_TARGET } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useEditor, useOpenProject } from '@/context/useEditor';
import { setFields } from '@/domain/edits';
import { segmentationState } from '@/domain/project';
import { awaitsMask } from '@/domain/subject';
import { describeRemovalFailure } from '../describeRemovalFailure';

/** Says what removal is doing, with the one action that fits, or that the original is showing. */
export function StatusPill() {
  const { t } = useTranslation();
  const { editor, removal } = useApp();
  const project = useOpenProject();
  const comparing = useEditor((state) => state.comparing);
  // The Subject tool explains a failure itself, and its brushes need the whole canvas.
  const explained = useEditor((state) => state.tool === 'subject');
  if (!project) return null;

  const working = awaitsMask(project);
  const failed = segmentationState(project) === 'failed' && !explained;
  if (!comparing && !working && !failed) return null;

  const message = failed ? describeRemovalFailure(project, t) : t('stage.removing');
  return (
    <View style={styles.pill}>
      {working && !comparing && <Spinner size={16} color={palette.sage} />}
      <Label variant="control" role="status" style={styles.message}>
        {comparing ? t('stage.original') : message}
      </Label>
      {!comparing && (
        <Button
          variant="bare"
          label={t(working ? 'common.cancel' : 'common.retry')}
          onPress={() =>
            working
              ? editor.edit(setFields({ removeBackground: false }))
              : removal.retry(project.id)
          }
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radii.sheet + space.sm,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingVertical: space.xs },
  action: { marginEnd: -space.md, borderRadius: radii.pill },
});
