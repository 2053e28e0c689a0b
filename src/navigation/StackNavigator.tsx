import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ElementType } from 'react';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { renderScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  /** Keyed by route name. The first is the initial screen. */
  screens: Record<string, Exclude<ElementType, string>>;
}

export function StackNavigator({ screens }: StackNavigatorProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={theme.isRightToLeft ? 'rtl' : 'ltr'}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
