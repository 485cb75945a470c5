import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { COLORS } from '../../theme/colors';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

/** Resolves the appearance preference, and sets the CSS variables behind the colour classes. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStoreValue('preferences', (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].canvas);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
