import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components';
import { space } from '@/constants';

/** Names a group of controls in the way that a slider names itself. */
export function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Label variant="control" tone="quiet">
        {label}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
