import { createContext, useContext, type PropsWithChildren, type ReactElement } from "react";
import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";

import { darkColors, lightColors, type Colors } from "./colors";

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

// One subscription for the app. react-native-web's useColorScheme resubscribes on every render
// and misses a change in between, which leaves a screen partly in each theme.
const useSystemScheme = create<{ isDark: boolean }>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ isDark: colorScheme === "dark" }));
  return { isDark: Appearance.getColorScheme() === "dark" };
});

const DarkSurfaceContext = createContext(false);

/** Applies the dark theme to `children`, for surfaces that are dark in both colour schemes. */
export function DarkSurface({ children }: PropsWithChildren): ReactElement {
  return <DarkSurfaceContext value>{children}</DarkSurfaceContext>;
}

export function useTheme(): Theme {
  const isOnDarkSurface = useContext(DarkSurfaceContext);
  const isSystemDark = useSystemScheme((state) => state.isDark);
  return isOnDarkSurface || isSystemDark ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
