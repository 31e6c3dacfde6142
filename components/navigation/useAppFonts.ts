import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '@/constants/typography';

const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: NunitoSans_400Regular,
  [FONT_FAMILIES.semiBold]: NunitoSans_600SemiBold,
  [FONT_FAMILIES.bold]: NunitoSans_700Bold,
  [FONT_FAMILIES.extraBold]: NunitoSans_800ExtraBold,
};

/** Returns true once loading has ended. After a failure, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}
