import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatReason } from "../../components/formatReasons";
import type { Proposal } from "../../core/api/gapFills";
import { formatPeriodWithTimes } from "../../core/format/periods";
import { Checkbox } from "../../ui/Checkbox";
import { Column } from "../../ui/Column";
import { IconLabel } from "../../ui/IconLabel";
import type { OutdatedCode } from "./useProposalSelection";

interface ProposalRowProps {
  proposal: Proposal;
  isSelected: boolean;
  outdatedCode: OutdatedCode | undefined;
  onChange: (isSelected: boolean) => void;
}

export function ProposalRow({
  proposal,
  isSelected,
  outdatedCode,
  onChange,
}: ProposalRowProps): ReactElement {
  const { t } = useTranslation(["fillGaps", "common"]);
  const period = `${t(`common:roles.${proposal.roleOnBoard}`)} · ${formatPeriodWithTimes(proposal)}`;
  const reasons = proposal.reasons.map(formatReason).join(" · ");
  return (
    <Column gap="xs">
      <Checkbox
        label={proposal.userName}
        hint={`${period}\n${reasons}`}
        value={isSelected}
        disabled={outdatedCode !== undefined}
        onChange={onChange}
      />
      {outdatedCode && (
        <IconLabel icon={TriangleAlert} tone="danger" label={t(`outdated.${outdatedCode}`)} />
      )}
    </Column>
  );
}
