import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { StackParamList, TabName } from "./params";

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}

export function useRouteParams<Name extends keyof StackParamList>(): RouteProp<
  StackParamList,
  Name
>["params"] {
  return useRoute<RouteProp<StackParamList, Name>>().params;
}

/** Returns a function that closes the pushed screens and shows a tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.navigate("Tabs", { screen: name }, { pop: true });
}
