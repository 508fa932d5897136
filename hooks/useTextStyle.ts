import { Platform, type TextStyle } from 'react-native';
import { typeScale, type TextVariant, type Weight } from '@/constants';
import type { Face } from './useAppFonts';
import { useIsRtl } from './useIsRtl';

const FACES: Record<Weight, { latin: Face; arabic: Face }> = {
  regular: { latin: 'Inter_400Regular', arabic: 'NotoSansArabic_400Regular' },
  medium: { latin: 'Inter_500Medium', arabic: 'NotoSansArabic_400Regular' },
  semibold: { latin: 'Inter_600SemiBold', arabic: 'NotoSansArabic_600SemiBold' },
  bold: { latin: 'Inter_700Bold', arabic: 'NotoSansArabic_600SemiBold' },
};

/** Arabic letters reach further above and below the line. */
const ARABIC_LEADING = 1.7;

export function useTextStyle(variant: TextVariant, weight?: Weight): TextStyle {
  const inArabic = useIsRtl();
  const { fontSize, lineHeight, weight: usual } = typeScale[variant];
  const { latin, arabic } = FACES[weight ?? usual];
  const oneFace = inArabic ? arabic : latin;
  return {
    fontSize,
    lineHeight: inArabic ? Math.round(fontSize * ARABIC_LEADING) : lineHeight,
    fontFamily: Platform.OS === 'web' ? `${latin}, ${arabic}, sans-serif` : oneFace,
  };
}
