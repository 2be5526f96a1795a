import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssignmentFigures } from "../../../components/AssignmentFigures";
import { CallButton } from "../../../components/CallButton";
import type { AssignmentDetail } from "../../../core/api/assignments";
import { joinFacts } from "../../../core/format/text";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { Button } from "../../../ui/Button";
import { Chip } from "../../../ui/Chip";
import { Row } from "../../../ui/Row";
import { SummaryCard } from "../../../ui/SummaryCard";
import { ReportSickButton } from "../ReportSickButton";

export function AssignedPersonCard({ assignment }: { assignment: AssignmentDetail }): ReactElement {
  const { t } = useTranslation(["planning", "common", "rotations"]);
  const navigation = useAppNavigation();
  const { userId, userName, userPhone, roleOnBoard, rotationId } = assignment;
  const facts = [t(`common:roles.${roleOnBoard}`), rotationId && t("rotations:action")];
  return (
    <SummaryCard
      label={joinFacts(...facts)}
      headline={userName}
      badge={<AcknowledgementChip assignment={assignment} />}
      action={<CallButton name={userName} phone={userPhone} />}
    >
      <AssignmentFigures period={assignment} />
      <Row wrap>
        <Button
          label={t("detail.openPerson")}
          variant="secondary"
          compact
          grow
          onPress={() => navigation.navigate("PersonDetail", { userId })}
        />
        <ReportSickButton assignment={assignment} method="navigate" />
      </Row>
    </SummaryCard>
  );
}

function AcknowledgementChip({ assignment }: { assignment: AssignmentDetail }): ReactElement {
  const { t } = useTranslation("planning");
  if (assignment.acknowledgedAt) return <Chip tone="success" label={t("detail.confirmed")} />;
  if (assignment.userHasEmail) return <Chip tone="warning" label={t("detail.unconfirmed")} />;
  return <Chip tone="neutral" label={t("detail.withoutApp")} />;
}
