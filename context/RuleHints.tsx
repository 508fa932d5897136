import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Label, Notice, showToast } from '@/components';
import { MARKET_RULES, RULES_DATE } from '@/config/marketRules';
import { space } from '@/constants';
import type { Project } from '@/domain/project';
import { brokenRules, type RuleFix } from '@/domain/rules';
import { describeFailure, formatDate, formatNumber } from '@/i18n';
import { useApp } from './AppContext';
import { useExportChoices } from './useExportChoices';

interface Props {
  /** The open project. */
  project: Project;
  /** The size of its exported file, where one has been made. */
  bytes?: number;
}

/** Each marketplace rule that the next export would break, with its fix. */
export function RuleHints({ project, bytes }: Props) {
  const { id, composition } = project;
  const { t } = useTranslation();
  const { catalog, editor, exporter, exportChoices } = useApp();
  const { choices, choose } = useExportChoices(id);
  const preset = useStore(catalog.store, ({ presets }) =>
    presets.find((candidate) => candidate.id === composition.presetId),
  );
  const rules = preset && MARKET_RULES[preset.id];
  const broken = rules ? brokenRules(rules, project, choices, bytes) : [];
  if (broken.length === 0 && choices.withOverlays) return null;

  async function fitWithin(maxBytes: number) {
    try {
      const fits = await exportChoices.fit(id, exporter.qualityThatFits(id, choices, maxBytes));
      if (!fits) showToast({ kind: 'error', message: t('export.rules.nothingFits') });
    } catch (error) {
      showToast({ kind: 'error', message: describeFailure(error) });
    }
  }

  function apply(fix: RuleFix) {
    if ('edit' in fix) editor.edit(fix.edit);
    else if ('choices' in fix) choose(fix.choices);
    else void fitWithin(fix.maxBytes);
  }

  return (
    <View testID="rule-hints" style={styles.hints}>
      {broken.map(({ kind, limit = 0, fix }) => (
        <Notice
          key={kind}
          testID={`rule-${kind}`}
          tone="warning"
          message={t(`export.rules.broken.${kind}`, {
            marketplace: preset?.marketplace,
            limit: formatNumber(limit),
          })}
          action={fix && { label: t(`export.rules.fix.${kind}`), onPress: () => apply(fix) }}
        />
      ))}
      {broken.length > 0 && (
        <Label variant="caption" tone="quiet">
          {t('export.rules.asOf', { date: formatDate(RULES_DATE) })}
        </Label>
      )}
      {!choices.withOverlays && (
        <Notice
          message={t('export.rules.leftOut')}
          action={{
            label: t('export.rules.putBack'),
            onPress: () => choose({ withOverlays: true }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: space.sm },
});
