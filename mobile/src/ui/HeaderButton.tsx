import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { useIsWide } from "../theme";
import { Button } from "./Button";
import { RoundButton } from "./RoundButton";

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: "primary" | "secondary";
}

/** An action of a screen: labelled on a computer, and only an icon on a phone. */
export function HeaderButton({ variant = "primary", ...props }: HeaderButtonProps): ReactElement {
  return useIsWide() ? (
    <Button compact variant={variant} {...props} />
  ) : (
    <RoundButton variant={variant === "primary" ? "contrast" : variant} {...props} />
  );
}
