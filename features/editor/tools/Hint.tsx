import { Label } from '@/components';

export function Hint({ children }: { children: string }) {
  return (
    <Label variant="small" tone="quiet">
      {children}
    </Label>
  );
}
