import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSession } from '../../api/sessionContext.ts';
import { useColors, useIsDarkTheme } from '../../ui/theme.ts';
import { ToastHost } from '../../ui/ToastHost.tsx';
import { useAppFonts } from '../../ui/useAppFonts.ts';

export function RootLayout(): ReactElement | null {
  const isSignedIn = useSession() !== null;
  const areFontsReady = useAppFonts();
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(airport)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="accept-invitation" />
              <Stack.Screen name="reset-password" />
            </Stack.Protected>
          </Stack>
          {/* The key clears one user's alert toast before the next user sees it. */}
          <ToastHost key={String(isSignedIn)} />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
