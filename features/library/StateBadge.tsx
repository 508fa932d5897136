import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Spinner } from '@/components';
import { palette, radii, shadows, space } from '@/constants';
import type { SegmentationState } from '@/domain/project';

export function StateBadge({ state }: { state: SegmentationState }) {
  const { t } = useTranslation();
  if (state === 'done' || state === 'off') return null;
  return (
    <View testID="tile-badge" style={[styles.badge, state === 'failed' && styles.failed]}>
      {state === 'running' ? (
        <Spinner size={14} color={palette.sage} />
      ) : (
        <Icon name={state === 'failed' ? 'alert-triangle' : 'clock'} size={14} />
      )}
      <Label variant="caption" weight="medium" style={styles.text}>
        {t(`library.state.${state}`)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.badge,
    backgroundColor: palette.surface,
    boxShadow: shadows.segment,
  },
  failed: { backgroundColor: palette.caution },
  text: { flexShrink: 1 },
});
