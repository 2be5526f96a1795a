import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, radii, sizes, spacing, useIsWide } from "../theme";
import { BareInput } from "./BareInput";
import { useFieldBoxStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** Called for the Enter key. */
  onSubmit?: () => void;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const isWide = useIsWide();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isWide && styles.wide, isFocused && boxStyles.focused]}>
      <Icon icon={Search} color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== "" && (
        <RoundButton icon={X} label={t("clear")} variant="plain" onPress={() => onChange("")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  wide: { minWidth: sizes.searchWidth },
}));
