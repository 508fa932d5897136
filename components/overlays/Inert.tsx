import { Platform, View, type ViewProps } from 'react-native';

/** While `inert`, neither keys nor screen readers reach what it holds. */
export function Inert({ inert, ...rest }: ViewProps & { inert: boolean }) {
  return (
    <View
      {...rest}
      {...(Platform.OS === 'web' && { inert })}
      aria-hidden={inert}
      collapsable={false}
    />
  );
}
