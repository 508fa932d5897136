import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { useCommands } from '@/hooks/useCommands';
import { Button } from '../Button';

interface Props {
  confirmLabel: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogButtons({ confirmLabel, destructive, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  useCommands({ confirm: { run: onConfirm } });
  return (
    <View style={styles.buttons}>
      <Button variant="bare" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
      <Button
        variant={destructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
