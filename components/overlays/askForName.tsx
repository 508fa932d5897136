import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readText } from '@/domain/typedInput';
import { describeProblem } from '@/i18n';
import { TextField } from '../TextField';
import { DialogButtons } from './DialogButtons';
import { present } from './stack';

interface Field {
  label: string;
  initial?: string;
}

function NameForm({ label, initial = '', answer }: Field & { answer(name: string | null): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const reading = readText(text);
  const problem = tried || text.trim() ? reading.problem : undefined;

  const submit = () => (reading.problem ? setTried(true) : answer(reading.value));
  const cancel = () => answer(null);

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={problem && describeProblem(problem)}
        returnKeyType="done"
        // The browser build does not know `submitBehavior`.
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={submit}
        onEscape={cancel}
      />
      <DialogButtons confirmLabel={t('common.save')} onConfirm={submit} onCancel={cancel} />
    </>
  );
}

export const askForName = ({
  title,
  ...field
}: Field & { title: string }): Promise<string | null> =>
  present<string | null>({
    kind: 'dialog',
    title,
    dismissed: null,
    render: (answer) => <NameForm {...field} answer={answer} />,
  });
