import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Icon, Label } from '@/components';
import { palette, space } from '@/constants';
import { describeFailure } from '@/i18n';

interface Props {
  stage: 'launch' | 'crash';
  error: unknown;
  busy?: boolean;
  onRetry(): void;
}

export function FailureScreen({ stage, error, busy, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="alert-circle" size={64} colour={palette.sagePale} />
        <Label role="heading" variant="heading" centred>
          {t(`library.failed.${stage}`)}
        </Label>
        <Label role="alert" tone="quiet" centred style={styles.cause}>
          {describeFailure(error)}
        </Label>
        <Button icon="refresh-cw" label={t('common.retry')} busy={busy} onPress={() => onRetry()} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  cause: { maxWidth: 420, marginBottom: space.sm },
});
