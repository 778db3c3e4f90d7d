import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

const Stack = createNativeStackNavigator<Record<string, { id?: string } | undefined>>();

interface ScreenStackProps {
  screens: Record<string, ComponentType>;
  /** Which of the screens it offers. It opens on the first. */
  names: string[];
}

export function ScreenStack({ screens, names }: ScreenStackProps) {
  return (
    <Stack.Navigator initialRouteName={names[0]} screenOptions={{ headerShown: false }}>
      {Object.entries(screens)
        .filter(([name]) => names.includes(name))
        .map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            getId={({ params }) => params?.id}
          />
        ))}
    </Stack.Navigator>
  );
}
