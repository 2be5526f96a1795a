import Search from "lucide-react-native/icons/search";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { QueryView } from "../../components/QueryView";
import { useAirportSearch } from "../../core/api/tickets";
import { useDebouncedValue } from "../../core/useDebouncedValue";
import { useIsWide } from "../../theme";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { ListRow } from "../../ui/ListRow";
import { PickerField, type PickerFieldProps } from "../../ui/PickerField";
import { PickerSheet } from "../../ui/PickerSheet";
import { SearchField } from "../../ui/SearchField";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import type { AirportValue } from "./ticketSchema";

const POPOVER = { width: 380, minHeight: 260, maxHeight: 400, itemRole: "button" };

interface AirportFieldProps extends PickerFieldProps {
  value: AirportValue | null;
  onChange: (airport: AirportValue) => void;
}

export function AirportField({ value, onChange, ...fieldProps }: AirportFieldProps): ReactElement {
  const { t } = useTranslation("tickets");
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);

  function selectAirport(airport: AirportValue): void {
    setIsOpen(false);
    onChange(airport);
  }

  return (
    <>
      <PickerField
        ref={anchorRef}
        icon={Search}
        valueText={value?.code}
        placeholder={t("airports.placeholder")}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          anchorRef={anchorRef}
          popover={POPOVER}
          title={fieldProps.label}
          tall
          onClose={() => setIsOpen(false)}
        >
          <AirportSearch onSelect={selectAirport} />
        </PickerSheet>
      )}
    </>
  );
}

function AirportSearch({ onSelect }: { onSelect: (airport: AirportValue) => void }): ReactElement {
  const { t } = useTranslation(["tickets", "common"]);
  const [text, setText] = useState("");
  const search = useDebouncedValue(text.trim());
  const query = useAirportSearch(search);
  const isWide = useIsWide();

  function selectFirstResult(): void {
    const isResultCurrent = search === text.trim() && !query.isPlaceholderData;
    if (isResultCurrent && query.data?.[0]) onSelect(query.data[0]);
  }

  return (
    <>
      <SearchField
        label={t("airports.search")}
        value={text}
        onChange={setText}
        onSubmit={isWide ? selectFirstResult : undefined}
        autoFocus
      />
      {search === "" ? (
        <Text color="secondary">{t("airports.hint")}</Text>
      ) : (
        <QueryView query={query} skeleton={<Skeleton />}>
          {(airports) => (
            <Column gap="xs">
              {airports.length === 0 && <Text color="secondary">{t("common:noResults")}</Text>}
              {airports.map((airport) => (
                <ListRow
                  key={airport.code}
                  title={airport.city}
                  subtitle={airport.name}
                  trailing={<Chip tone="info" label={airport.code} />}
                  onPress={() => onSelect(airport)}
                />
              ))}
            </Column>
          )}
        </QueryView>
      )}
    </>
  );
}
