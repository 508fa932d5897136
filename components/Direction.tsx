import { Platform, View, type ViewProps } from 'react-native';
import { useIsRtl, useLanguage } from '@/hooks/useIsRtl';

interface Props extends ViewProps {
  /** Follows the language unless given. */
  value?: 'ltr' | 'rtl';
}

export function Direction({ value, style, ...rest }: Props) {
  const language = useLanguage();
  // react-native-web lets a language overrule the direction, so a forced one names none.
  const lang = value ? undefined : language;
  const ofLanguage = useIsRtl() ? 'rtl' : 'ltr';
  const direction = value ?? ofLanguage;
  if (Platform.OS === 'web') return <View {...rest} {...{ dir: direction, lang }} style={style} />;
  return <View {...rest} style={[style, { direction }]} />;
}
