import { useTranslation } from 'react-i18next';
import { COMMANDS, type CommandId } from '@/config/keymap';
import { useCommand } from '@/hooks/useCommand';
import { useShortcutText } from '@/hooks/useShortcutText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

interface Props extends Pick<ButtonProps, 'style' | 'testID' | 'ref'> {
  command: CommandId;
  variant?: 'icon' | ButtonProps['variant'];
  label?: string;
}

/** A button for a command: the table gives its look, and `useCommands` its action. */
export function CommandButton({ command, variant = 'icon', label, ...rest }: Props) {
  const { t } = useTranslation();
  const { enabled, run } = useCommand(command);
  const shortcut = useShortcutText(command);
  const { icon, mirrored } = COMMANDS[command];
  const name = label ?? t(`commands.${command}`);
  const shared = {
    ...rest,
    icon,
    shortcut,
    label: name,
    tooltip: name,
    disabled: !enabled,
    onPress: run,
  };
  return variant === 'icon' ? (
    <IconButton {...shared} mirrored={mirrored} />
  ) : (
    <Button {...shared} variant={variant} />
  );
}
