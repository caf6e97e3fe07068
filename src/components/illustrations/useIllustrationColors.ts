import { useScheme } from '@/hooks/useTheme';
import { illustrationColorsByScheme, type IllustrationColors } from '@/theme/illustrationColors';

export function useIllustrationColors(): IllustrationColors {
  return illustrationColorsByScheme[useScheme()];
}
