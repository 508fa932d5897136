import { Label } from '../Label';
import { DialogButtons } from './DialogButtons';
import { present } from './stack';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const askToConfirm = ({ title, message, ...buttons }: Question): Promise<boolean> =>
  present<boolean>({
    kind: 'dialog',
    title,
    dismissed: false,
    render: (answer) => (
      <>
        {message ? (
          <Label variant="subtitle" tone="quiet" centred>
            {message}
          </Label>
        ) : null}
        <DialogButtons {...buttons} onConfirm={() => answer(true)} onCancel={() => answer(false)} />
      </>
    ),
  });
