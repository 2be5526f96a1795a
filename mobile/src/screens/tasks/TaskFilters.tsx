import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { toOptions } from "../../components/toOptions";
import type { TaskFilter } from "../../core/api/tasks";
import { useUsers } from "../../core/api/users";
import { useVessels } from "../../core/api/vessels";
import { useCurrentUser } from "../../core/session/session";
import { sizes, useIsWide } from "../../theme";
import { FilterButton } from "../../ui/FilterButton";
import { Row } from "../../ui/Row";
import { SegmentedControl } from "../../ui/SegmentedControl";

const VIEWS = ["unfinished", "overdue", "inProgress", "done"] as const;

export const taskFilterSchema = z.object({
  view: z.enum(VIEWS).catch("unfinished"),
  vesselId: z.string().optional(),
  userId: z.string().optional(),
});

interface TaskFiltersProps {
  filter: TaskFilter;
  offersVessels: boolean;
  onChange: (change: Partial<TaskFilter>) => void;
}

export function TaskFilters({ filter, offersVessels, onChange }: TaskFiltersProps): ReactElement {
  const { t } = useTranslation("tasks");
  const isWide = useIsWide();
  const isOffice = useCurrentUser().role === "office";
  const { data: users } = useUsers({ enabled: isOffice });
  const { data: vessels } = useVessels();
  const viewOptions = VIEWS.map((view) => ({ value: view, label: t(`list.views.${view}`) }));
  // A second segmented control directly under the vessel's tabs would look like part of them.
  const isUnderTabs = isOffice && !offersVessels;
  return (
    <Row wrap>
      {isUnderTabs ? (
        <FilterButton
          label={t("list.show")}
          allLabel={t("list.views.unfinished")}
          options={viewOptions.slice(1)}
          value={filter.view === "unfinished" ? undefined : filter.view}
          onChange={(view = "unfinished") => onChange({ view })}
        />
      ) : (
        <View style={isWide ? styles.wideViews : styles.phoneViews}>
          <SegmentedControl
            label={t("list.show")}
            options={viewOptions}
            value={filter.view}
            onChange={(view) => onChange({ view })}
          />
        </View>
      )}
      {offersVessels && (
        <FilterButton
          label={t("fields.vessel")}
          allLabel={t("list.allVessels")}
          options={toOptions(vessels)}
          value={filter.vesselId}
          onChange={(vesselId) => onChange({ vesselId })}
        />
      )}
      {isOffice && (
        <FilterButton
          label={t("fields.assignee")}
          allLabel={t("list.everyone")}
          options={toOptions(users)}
          value={filter.userId}
          onChange={(userId) => onChange({ userId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  phoneViews: { width: "100%" },
  wideViews: { width: sizes.narrowDialogWidth, marginRight: "auto" },
});
