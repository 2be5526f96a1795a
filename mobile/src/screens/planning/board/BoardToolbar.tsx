import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sizes, useIsWide } from "../../../theme";
import { Button } from "../../../ui/Button";
import { Column } from "../../../ui/Column";
import { RoundButton } from "../../../ui/RoundButton";
import { Row } from "../../../ui/Row";
import { SearchField } from "../../../ui/SearchField";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { VIEWS, WEEK_COUNTS, type BoardSettings } from "./boardSettings";

interface BoardToolbarProps {
  settings: BoardSettings;
  onChange: (changes: Partial<BoardSettings>) => void;
  searchText: string;
  onSearch: (searchText: string) => void;
}

export function BoardToolbar({
  settings,
  onChange,
  searchText,
  onSearch,
}: BoardToolbarProps): ReactElement {
  const { t } = useTranslation(["board", "common"]);
  const isWide = useIsWide();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // Half a window, so that a bar near the edge stays in view.
  const stepWeekCount = settings.weekCount / 2;
  const todayButton = {
    label: t("common:relative.today"),
    onPress: () => onChange({ weekOffset: 0 }),
  };

  function toggleSearch(): void {
    onSearch("");
    setIsSearchOpen(!isSearchOpen);
  }

  const searchField = (
    <SearchField label={t("search")} value={searchText} onChange={onSearch} autoFocus={!isWide} />
  );
  const viewControl = (
    <SegmentedControl
      label={t("views.label")}
      options={VIEWS.map((view) => ({ value: view, label: t(`views.${view}`) }))}
      value={settings.view}
      onChange={(view) => onChange({ view })}
    />
  );
  const windowControls = (
    <Row justify="space-between" wrap>
      <SegmentedControl
        role="radiogroup"
        label={t("range")}
        options={WEEK_COUNTS.map((count) => ({
          value: count,
          label: t(isWide ? "weeks" : "weeksShort", { count }),
        }))}
        value={settings.weekCount}
        onChange={(weekCount) => onChange({ weekCount })}
      />
      <Row gap="xs">
        <RoundButton
          icon={ChevronLeft}
          label={t("earlier")}
          onPress={() => onChange({ weekOffset: settings.weekOffset - stepWeekCount })}
        />
        {isWide ? (
          <Button variant="secondary" compact {...todayButton} />
        ) : (
          <RoundButton icon={CalendarDays} {...todayButton} />
        )}
        <RoundButton
          icon={ChevronRight}
          label={t("later")}
          onPress={() => onChange({ weekOffset: settings.weekOffset + stepWeekCount })}
        />
      </Row>
    </Row>
  );

  if (!isWide) {
    return (
      <Column gap="sm">
        <Row>
          <Column grow>{viewControl}</Column>
          <RoundButton
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? "common:close" : "common:search")}
            onPress={toggleSearch}
          />
        </Row>
        {(isSearchOpen || searchText !== "") && searchField}
        {windowControls}
      </Column>
    );
  }
  return (
    <Row wrap>
      {viewControl}
      <Column grow style={{ minWidth: sizes.searchWidth }}>
        {searchField}
      </Column>
      {windowControls}
    </Row>
  );
}
