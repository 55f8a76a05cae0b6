import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { inRedLight, namedColours, PALETTES, type ThemeName } from './tokens';

export type ThemeChoice = ThemeName | 'system';

function buildTheme(name: ThemeName) {
  const colours = PALETTES[name];
  const variables = namedColours(colours).map(([token, colour]) => [`--${token}`, colour]);
  return {
    name,
    colours,
    isDark: name !== 'light',
    /** Every colour of a picture passes through this, so that the red theme reaches pictures too. */
    paint: name === 'red' ? inRedLight : (hex: string) => hex,
    classVariables: vars(Object.fromEntries(variables)),
  };
}

export type Theme = ReturnType<typeof buildTheme>;

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark'), red: buildTheme('red') };
const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  choice: ThemeChoice;
  className?: string;
  children: ReactNode;
}

/** Can be nested, to give one part of a screen another theme. */
export function ThemeProvider({ choice, className = 'flex-1', children }: ThemeProviderProps) {
  const systemName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemName : choice];
  return (
    <ThemeContext value={theme}>
      <View className={className} style={theme.classVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
