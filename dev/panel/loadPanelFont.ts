import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { Asset } from 'expo-asset';

const FONT_FILES = { 400: NunitoSans_400Regular, 700: NunitoSans_700Bold };

/** The app loads one family per weight. The panel's CSS needs one family with several weights. */
export function loadPanelFont(): void {
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace('Nunito Sans', source, { weight }));
  }
}
