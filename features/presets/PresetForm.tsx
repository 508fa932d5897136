import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, TextField, type TextFieldHandle } from '@/components';
import { space } from '@/constants';
import { useCommands } from '@/hooks';
import { describeFailure, describeProblem } from '@/i18n';
import { readDraft, type PresetDraft, type PresetFields } from './presetDraft';

const FIELDS = ['name', 'width', 'height', 'marketplace'] as const;

interface Props {
  initial: PresetDraft;
  onChange(draft: PresetDraft): void;
  /** If it rejects, the form stays and says why. */
  onSave(fields: PresetFields): Promise<void>;
  onCancel(): void;
}

export function PresetForm({ initial, onChange, onSave, onCancel }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const name = useRef<TextFieldHandle>(null);
  const width = useRef<TextFieldHandle>(null);
  const height = useRef<TextFieldHandle>(null);
  const marketplace = useRef<TextFieldHandle>(null);
  const { problems, fields } = readDraft(draft);

  async function save() {
    setTried(true);
    const wrong = FIELDS.find((field) => problems[field]);
    if (wrong) ({ name, width, height, marketplace })[wrong].current?.focus();
    if (!fields || saving) return;
    setSaving(true);
    await onSave(fields).catch((error) => setFailure(describeFailure(error)));
    setSaving(false);
  }
  useCommands({ confirm: { run: save } });

  function bind(field: keyof PresetDraft) {
    const problem = tried ? problems[field] : undefined;
    return {
      value: draft[field],
      error: problem && describeProblem(problem),
      // The browser build does not know `submitBehavior`.
      blurOnSubmit: false,
      onEscape: onCancel,
      onChangeText(text: string) {
        const next = { ...draft, [field]: text };
        setDraft(next);
        onChange(next);
      },
    };
  }

  return (
    <>
      <TextField
        {...bind('name')}
        autoFocus
        ref={name}
        label={t('common.name')}
        enterKeyHint="next"
        onSubmitEditing={() => width.current?.focus()}
      />
      <View style={styles.pair}>
        <TextField
          {...bind('width')}
          ref={width}
          label={t('presets.width')}
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => height.current?.focus()}
          style={styles.half}
        />
        <TextField
          {...bind('height')}
          ref={height}
          label={t('presets.height')}
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={save}
          style={styles.half}
        />
      </View>
      <TextField
        {...bind('marketplace')}
        ref={marketplace}
        label={t('presets.marketplace')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {failure && <Notice tone="error" message={failure} />}
      <Button label={t('common.save')} busy={saving} onPress={save} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
