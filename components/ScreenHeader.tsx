import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette, space, TOUCH_TARGET } from '@/constants';
import { IconButton } from './IconButton';
import { Label } from './Label';

interface Props {
  title?: string;
  onBack?(): void;
  end?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, end, children }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              size={24}
              mirrored
              label={t('common.back')}
              onPress={() => onBack()}
            />
          )}
        </View>
        <View style={styles.middle}>
          {children ?? (
            <Label role="heading" variant="heading" centred style={styles.title}>
              {title}
            </Label>
          )}
        </View>
        <View style={styles.side}>{end}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 64,
    padding: space.sm,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  middle: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1, minWidth: 0 },
});
