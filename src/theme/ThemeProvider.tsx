import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { buildTheme, fonts, radius, type AccentName, type Scheme, type Theme } from './tokens';

const ThemeContext = createContext(buildTheme('light', 'indigo'));

export const useTheme = () => useContext(ThemeContext);

function toPaper({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius,
    fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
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
