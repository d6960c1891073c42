import { useFonts } from 'expo-font';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_400Regular_Italic } from '@expo-google-fonts/nunito-sans/400Regular_Italic';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_700Bold_Italic } from '@expo-google-fonts/nunito-sans/700Bold_Italic';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';

const FILES = { NunitoSans_400Regular, NunitoSans_400Regular_Italic, NunitoSans_700Bold, NunitoSans_700Bold_Italic, NunitoSans_800ExtraBold, ...Ionicons.font };

/** True once loading has ended. After a failure the system's font stands in. */
export function useTypefaces(): boolean {
    const [loaded, error] = useFonts(FILES);
    return loaded || error !== null;
}
