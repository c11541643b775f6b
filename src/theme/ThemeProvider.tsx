import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { buildTheme, fonts, radius, type AccentName, type Scheme, type Theme } from './tokens';

const ThemeContext = createContext(buildTheme('light', 'indigo'));

export const useTheme = () => useContext(ThemeContext);

/** Both schemes start from `DefaultTheme`: importing `MD3DarkTheme` would bundle all of Paper. */
function toPaper({ dark, colors, tones }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    roundness: radius,
    fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      backdrop: colors.scrim,
      primary: colors.accent,
      onPrimary: colors.surface,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.danger.text,
    },
  };
}

interface Props {
  mode: Scheme | 'system';
  accent: AccentName;
  children: ReactNode;
}

export function ThemeProvider({ mode, accent, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? system : mode;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  const paperTheme = useMemo(() => toPaper(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
