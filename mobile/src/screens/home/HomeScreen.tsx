import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AcknowledgementNotice } from "../../components/AcknowledgementNotice";
import { NextFlightCard } from "../../components/flights/OwnFlightCards";
import { LastUpdated } from "../../components/LastUpdated";
import { NotificationBell } from "../../components/NotificationBell";
import { QueryView } from "../../components/QueryView";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { formatLongDate, getToday } from "../../core/format/dates";
import { getFirstName } from "../../core/format/text";
import { useCurrentUser } from "../../core/session/session";
import { useIsWide } from "../../theme";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { SkeletonCards } from "../../ui/Skeleton";
import { AshoreCard } from "./AshoreCard";
import { ClaimShortcutCard } from "./ClaimShortcutCard";
import { CurrentAssignmentCard } from "./CurrentAssignmentCard";
import { LatestNotificationsCard } from "./LatestNotificationsCard";
import { NextAssignmentCard } from "./NextAssignmentCard";
import { ShortcutsCard } from "./ShortcutsCard";

/** Crew Home: where am I, and what is next? */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation("crewHome");
  const user = useCurrentUser();
  const isWide = useIsWide();
  const { query, current, next } = useCurrentAssignment();
  return (
    <Screen
      title={t("greeting", { name: getFirstName(user.name) })}
      subtitle={formatLongDate(getToday())}
      actions={<NotificationBell />}
      onRefresh={refetchActiveQueries}
    >
      <Panes
        primary={
          <>
            <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
              {(assignments) => (
                <>
                  {current ? (
                    <CurrentAssignmentCard assignment={current} />
                  ) : (
                    <AshoreCard next={next} />
                  )}
                  <AcknowledgementNotice assignments={assignments} />
                </>
              )}
            </QueryView>
            {!isWide && <ClaimShortcutCard />}
            <NextFlightCard />
            {next && <NextAssignmentCard assignment={next} />}
          </>
        }
        secondary={
          <>
            {isWide && <ClaimShortcutCard />}
            <LatestNotificationsCard />
            <ShortcutsCard />
          </>
        }
      />
      <LastUpdated query={query} />
    </Screen>
  );
}
