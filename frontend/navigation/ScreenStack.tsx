import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ErrorState } from "@/components/common/ErrorState";
import { screensOf } from "./links";
import type { StackName } from "./routes";
import { useStack } from "./useStack";

const Stack = createNativeStackNavigator<Record<string, { id?: string } | undefined>>();

interface ScreenStackProps {
  stack: StackName;
  /** Offers only these of its screens. */
  only?: string[];
}

export function ScreenStack({ stack, only }: ScreenStackProps) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {(only ?? screensOf(stack)).map((name) => (
        <Stack.Screen key={name} name={name} getId={({ params }) => params?.id}>
          {() => <StackScreen stack={stack} name={name} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

function StackScreen({ stack, name }: { stack: StackName; name: string }) {
  const { screens, retry } = useStack(stack);
  const Component = screens?.[name];
  if (retry) return <ErrorState onRetry={retry} />;
  return Component && <Component />;
}
