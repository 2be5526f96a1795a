import Ship from "lucide-react-native/icons/ship";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverageChips } from "../../components/CoverageChips";
import type { CoverageRange } from "../../components/coverage";
import { CoverageStrip } from "../../components/CoverageStrip";
import type { OpenGap, Proposal, VesselComparison } from "../../core/api/gapFills";
import type { DayWindow } from "../../core/api/plans";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Column } from "../../ui/Column";
import { Panel } from "../../ui/Panel";
import { Panes } from "../../ui/Panes";
import { RowGroup } from "../../ui/RowGroup";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { OpenGapNotice } from "./OpenGapNotice";
import { ProposalRow } from "./ProposalRow";
import type { ProposalSelection } from "./useProposalSelection";

interface VesselProposalsProps {
  vessel: VesselComparison;
  dayWindow: DayWindow;
  proposals: readonly Proposal[];
  openGaps: readonly OpenGap[];
  selection: ProposalSelection;
}

export function VesselProposals({
  vessel,
  dayWindow,
  proposals,
  openGaps,
  selection,
}: VesselProposalsProps): ReactElement {
  const { t } = useTranslation("fillGaps");
  const hasSelected = proposals.some((proposal) => selection.selected.includes(proposal));
  const toggleKey = hasSelected ? "deselectAll" : "selectAll";
  return (
    <Card>
      <CardHeader
        icon={Ship}
        title={vessel.name}
        trailing={
          proposals.length > 1 && (
            <TextLink
              label={t(toggleKey)}
              aria-label={`${t(toggleKey)}: ${vessel.name}`}
              onPress={() => selection.setSelected(proposals, !hasSelected)}
            />
          )
        }
      />
      <Panes
        primary={
          <Panel gap="lg">
            <LabelledCoverage label={t("before")} coverage={vessel.before} dayWindow={dayWindow} />
            {proposals.length > 0 && (
              <LabelledCoverage label={t("after")} coverage={vessel.after} dayWindow={dayWindow} />
            )}
          </Panel>
        }
        secondary={
          <Column gap="sm">
            <RowGroup>
              {proposals.map((proposal) => (
                <ProposalRow
                  key={proposal.index}
                  proposal={proposal}
                  isSelected={selection.selected.includes(proposal)}
                  outdatedCode={
                    selection.outdated.find(({ index }) => index === proposal.index)?.code
                  }
                  onChange={(isSelected) => selection.setSelected([proposal], isSelected)}
                />
              ))}
            </RowGroup>
            {openGaps.map((gap, index) => (
              <OpenGapNotice key={index} gap={gap} />
            ))}
          </Column>
        }
      />
    </Card>
  );
}

interface LabelledCoverageProps {
  label: string;
  coverage: readonly CoverageRange[];
  dayWindow: DayWindow;
}

function LabelledCoverage({ label, coverage, dayWindow }: LabelledCoverageProps): ReactElement {
  const { startDate, dayCount } = dayWindow;
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <CoverageStrip coverage={coverage} startDate={startDate} dayCount={dayCount} />
      <CoverageChips coverage={coverage} today={startDate} />
    </Column>
  );
}
