import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { useFinishSignOuts } from '@/hooks/useFinishSignOuts';
import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export default function RootLayout() {
  useFinishSignOuts();
  const [loaded, failed] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold });
  // A browser swaps the font in when it arrives; a phone would keep the fallback.
  if (!loaded && !failed && Platform.OS !== 'web') return null;
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Slot />
    </ThemeProvider>
  );
}
