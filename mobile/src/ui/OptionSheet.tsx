import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { sizes, spacing, useIsWide, type ForegroundColor } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { matchesSearch } from "./matchesSearch";
import { type AnchorRef, PickerSheet } from "./PickerSheet";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const POPOVER = { width: 320, minHeight: 260, itemRole: "radio" };
const POPOVER_MAX_HEIGHT = 420;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  descriptionColor?: ForegroundColor;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  anchorRef: AnchorRef;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** One choice from `options`, searchable when the list is long. Open while mounted. */
export function OptionSheet<Value extends string | number | null>({
  title,
  anchorRef,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation("common");
  const isWide = useIsWide();
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) =>
    matchesSearch(query, option.label, option.description),
  );
  const maxHeight = Math.min((options.length + 1) * sizes.largeTile, POPOVER_MAX_HEIGHT);

  function selectFirstMatch(): void {
    const option = matches.find(({ disabled }) => !disabled);
    if (option && query.trim() !== "") onSelect(option.value);
  }

  return (
    <PickerSheet
      title={title}
      anchorRef={anchorRef}
      popover={{ ...POPOVER, maxHeight }}
      onClose={onClose}
      scrolls={false}
      tall={isSearchable}
    >
      {isSearchable && (
        <Column style={styles.search}>
          <SearchField
            label={t("search")}
            value={query}
            onChange={setQuery}
            autoFocus={isWide}
            onSubmit={isWide ? selectFirstMatch : undefined}
          />
        </Column>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={2 * MAX_OPTIONS_WITHOUT_SEARCH}
        ListEmptyComponent={
          <Text color="secondary" style={styles.option}>
            {t("noResults")}
          </Text>
        }
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            feedback="highlight"
            disabled={option.disabled}
            onPress={() => onSelect(option.value)}
            style={styles.option}
          >
            {option.leading}
            <Column grow>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" color={option.descriptionColor ?? "secondary"}>
                  {option.description}
                </Text>
              ) : null}
            </Column>
            {option.value === value && <Icon icon={Check} color="link" />}
          </Touchable>
        )}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    outlineOffset: -sizes.focusBorder,
  },
});
