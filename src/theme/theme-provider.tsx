import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { darkColors, flattenColors, lightColors, type ThemeColors } from './colors';

type ColorScheme = 'light' | 'dark';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(flattenColors(colors));
  return vars(Object.fromEntries(entries.map(([name, value]) => [`--color-${name}`, value])));
}

const variablesByScheme = {
  light: createVariables(lightColors),
  dark: createVariables(darkColors),
};

const SchemeContext = createContext<ColorScheme | undefined>(undefined);

/** Returns the scheme of the nearest ThemeProvider. */
export function useThemeScheme(): ColorScheme {
  return useContext(SchemeContext) ?? 'light';
}

export function useThemeColors(): ThemeColors {
  return useThemeScheme() === 'dark' ? darkColors : lightColors;
}

interface ThemeProviderProps {
  /** Overrides the inherited scheme for this subtree. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and defines the colour variables. Repeat it inside a Modal, which is a new root. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const inheritedScheme = useContext(SchemeContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? inheritedScheme ?? systemScheme;
  return (
    <SchemeContext value={activeScheme}>
      <View className="flex-1" style={variablesByScheme[activeScheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
