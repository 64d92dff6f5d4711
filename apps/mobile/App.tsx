import './global.css';
import '@/lib/releases';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Root } from '@/app/Root';
import { ConfirmDialog } from '@/components/kit/ConfirmDialog';
import { ToastHost } from '@/components/kit/toast';
import { ThemeProvider } from '@/context/theme';
import { GestureRoot } from '@/lib/gestures';
import { KeyboardProvider } from '@/lib/keyboard';

export function App() {
  const [loaded, failed] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_900Black,
    ...Ionicons.font,
  });
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
              {(loaded || failed) && <Root />}
            </SafeAreaView>
            <ToastHost />
            <ConfirmDialog />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
