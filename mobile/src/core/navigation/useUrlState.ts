import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import type { z } from "zod";

/**
 * Screen state that is kept in the route's parameters, so it survives a reload. A URL can hold
 * anything, so each field of `schema` must be optional or have a `catch`.
 */
export function useUrlState<State extends object>(
  schema: z.ZodType<State>,
): [State, (change: Partial<State>) => void] {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  return [schema.parse(params), (change) => navigation.dispatch(CommonActions.setParams(change))];
}
