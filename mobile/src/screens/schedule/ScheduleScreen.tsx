import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes } from "../../theme";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { PastAssignments } from "./PastAssignments";
import { UpcomingAssignments } from "./UpcomingAssignments";

const VIEWS = ["upcoming", "past"] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation("schedule");
  const [view, setView] = useState<(typeof VIEWS)[number]>("upcoming");
  return (
    <ScreenFrame
      title={t("title")}
      toolbar={
        <View style={styles.views}>
          <SegmentedControl
            label={t("views.label")}
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      }
    >
      {view === "upcoming" ? <UpcomingAssignments /> : <PastAssignments />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ views: { maxWidth: sizes.narrowDialogWidth } });
