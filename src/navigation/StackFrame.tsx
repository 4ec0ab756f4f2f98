import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';
import { useReducedMotion } from '../styles/useReducedMotion';
import type { StackRoutes } from './routes';

export const Stack = createStackNavigator<StackRoutes>();

interface StackFrameProps {
  initialRouteName: keyof StackRoutes;
  children: ReactNode;
}

/** A themed stack navigator. Each screen draws its own header. */
export function StackFrame({ initialRouteName, children }: StackFrameProps) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
