import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnBoardCard } from "../../components/OnBoardCard";
import type { Schemas } from "../../core/api/client";
import { formatShortName } from "../../core/format/text";

export function CurrentAssignmentCard({
  assignment,
}: {
  assignment: Schemas["AssignmentDetail"];
}): ReactElement {
  const { t } = useTranslation("crewHome");
  const { relievedBy } = assignment;
  const figures = relievedBy
    ? [{ label: t("relievedBy"), value: formatShortName(relievedBy.name) }]
    : [];
  return <OnBoardCard assignment={assignment} figures={figures} />;
}
