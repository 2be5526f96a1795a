import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

/** Names the browser's tab and history entry after the current route. */
export function useDocumentTitle(title: string): void {
  // The crash screen has no navigator, for which `useNavigation` would throw.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);
}
