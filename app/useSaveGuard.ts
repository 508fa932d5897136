import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { Failure } from '@/domain/failure';
import { describeFailure, i18n } from '@/i18n';
import type { Ledger } from '@/stores/ledger';

function reportSaveFailure(ledger: Ledger): void {
  const code = ledger.store.getState().saveFailure;
  if (!code) return;
  const retry = () => ledger.flush().then(() => reportSaveFailure(ledger));
  showToast({
    kind: 'error',
    message: i18n.t('library.notSaved', { cause: describeFailure(new Failure(code)) }),
    action: { label: i18n.t('common.retry'), onPress: retry },
  });
}

/** Saves when the app goes out of sight, and says when saving fails and when it works again. */
export function useSaveGuard(): void {
  const { ledger } = useApp();

  useEffect(() => {
    const change = AppState.addEventListener('change', ledger.flush);
    return () => change.remove();
  }, [ledger]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('pagehide', ledger.flush);
    return () => window.removeEventListener('pagehide', ledger.flush);
  }, [ledger]);

  useEffect(
    () =>
      ledger.store.subscribe(({ saveFailure }, previous) => {
        if (saveFailure === previous.saveFailure) return;
        if (saveFailure) reportSaveFailure(ledger);
        else showToast({ kind: 'success', message: i18n.t('library.savedAfterAll') });
      }),
    [ledger],
  );
}
