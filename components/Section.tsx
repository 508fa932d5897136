import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants';
import { useIsRtl } from '@/hooks/useIsRtl';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface Props extends ViewProps {
  title: string;
  icon?: IconName;
  /** Sits at the end of the title's line. */
  end?: ReactNode;
}

export function Section({ title, icon, end, style, children, ...rest }: Props) {
  // Tracking would part Arabic's joined letters.
  const joined = useIsRtl();
  return (
    <View {...rest} style={[styles.section, style]}>
      <View style={styles.head}>
        {icon && <Icon name={icon} size={16} tone="sage" />}
        <Label
          role="heading"
          aria-level={2}
          variant="small"
          weight="semibold"
          tone="quiet"
          style={[styles.title, !joined && styles.tracked]}
        >
          {title}
        </Label>
        {end}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  tracked: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
