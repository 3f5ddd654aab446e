import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { TabRoutes } from '../features/shell/navigation';
import { fonts } from '../ui/fonts';
import { type Theme, useTheme } from '../ui/theme';
import { screens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function navigationThemeOf({ dark, colors }: Theme): NavigationTheme {
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const strong = { ...regular, fontFamily: fonts.strong };
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
  };
}

export function Navigation({ firstTab }: { firstTab: keyof TabRoutes }): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  return (
    <NavigationContainer theme={navigationThemeOf(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: 'Back',
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { color: colors.text, fontSize: 19 },
          headerStyle: { backgroundColor: colors.ground },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          initialParams={{ screen: firstTab }}
          options={{ headerShown: false, title: 'Home' }}
        />
        {Object.entries(screens).map(([name, { title, getComponent }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
