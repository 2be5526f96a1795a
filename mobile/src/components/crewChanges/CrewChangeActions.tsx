import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CrewChange } from "../../core/api/crewChanges";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { TextLink } from "../../ui/TextLink";

type CrewChangeActionsProps = Pick<CrewChange, "vesselId" | "date" | "location">;

/** The location as a link to its form and, for the office, the link that moves the crew change. */
export function CrewChangeActions({
  vesselId,
  date,
  location,
}: CrewChangeActionsProps): ReactElement {
  const { t } = useTranslation("crewChanges");
  const navigation = useAppNavigation();
  const isOffice = useCurrentUser().role === "office";
  return (
    <Row justify="space-between" gap="lg">
      <Row gap="xs" grow>
        <Icon icon={MapPin} size="small" color="link" />
        <TextLink
          label={location || t("location.add")}
          aria-label={location ? t("location.change", { location }) : undefined}
          onPress={() => navigation.navigate("CrewChangeLocation", { vesselId, date, location })}
        />
      </Row>
      {isOffice && (
        <TextLink
          label={t("move.action")}
          aria-label={t("move.title")}
          onPress={() => navigation.navigate("MoveCrewChange", { vesselId, date })}
        />
      )}
    </Row>
  );
}
