import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { showErrorToast } from "../../components/showErrorToast";
import { useApplyProposals, useCoverageComparison, type GapFill } from "../../core/api/gapFills";
import { formatList } from "../../core/format/text";
import { useAppNavigation } from "../../core/navigation/hooks";
import { playHaptic } from "../../platform/haptics";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { ListScreen } from "../../ui/ListScreen";
import { Notice } from "../../ui/Notice";
import { RoundButton } from "../../ui/RoundButton";
import { showToast } from "../../ui/Toast";
import { ReviewSummary } from "./ReviewSummary";
import { useProposalSelection } from "./useProposalSelection";
import { VesselProposals } from "./VesselProposals";

interface ProposalReviewProps {
  gapFill: GapFill;
  onRestart: () => void;
}

export function ProposalReview({ gapFill, onRestart }: ProposalReviewProps): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const selection = useProposalSelection(gapFill.proposals);
  const comparisonQuery = useCoverageComparison(gapFill.id, selection.excludedIndexes);
  const application = useApplyProposals(gapFill.id);
  const comparison = comparisonQuery.data;
  const count = selection.selected.length;
  const outdatedNames = gapFill.proposals
    .filter((proposal) => selection.outdated.some(({ index }) => index === proposal.index))
    .map(({ userName }) => userName);

  function applySelection(): void {
    application.mutate(
      selection.selected.map(({ index }) => index),
      {
        onSuccess: () => {
          playHaptic("success");
          navigation.goBack();
          showToast({ message: t("applied", { count }), tone: "success" });
        },
        onError: (error) =>
          selection.markOutdated(error) ? playHaptic("error") : showErrorToast(error),
      },
    );
  }

  const applyButton = gapFill.proposals.length > 0 && (
    <Button
      label={t("apply", { count })}
      compact={isWide}
      disabled={count === 0}
      isLoading={application.isPending}
      onPress={applySelection}
    />
  );
  const restartButton = { icon: RotateCw, label: t("restart"), onPress: onRestart };

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("nothingSaved")}
      onBack={() => navigation.goBack()}
      actions={
        isWide ? (
          <>
            <Button compact variant="secondary" {...restartButton} />
            {applyButton}
          </>
        ) : (
          <RoundButton {...restartButton} />
        )
      }
      toolbar={
        outdatedNames.length > 0 && (
          <Notice
            tone="danger"
            title={t("outdated.title")}
            message={t("outdated.message", {
              count: outdatedNames.length,
              names: formatList([...new Set(outdatedNames)]),
            })}
          />
        )
      }
      footer={!isWide && applyButton}
      header={
        comparison && (
          <ReviewSummary gapFill={gapFill} comparison={comparison} selected={selection.selected} />
        )
      }
      items={comparison?.vessels.map((vessel) => ({ vessel, dayWindow: comparison })) ?? []}
      getKey={({ vessel }) => vessel.id}
      renderItem={({ vessel, dayWindow }) => (
        <VesselProposals
          vessel={vessel}
          dayWindow={dayWindow}
          proposals={gapFill.proposals.filter(({ vesselId }) => vesselId === vessel.id)}
          openGaps={gapFill.openGaps.filter(({ vesselId }) => vesselId === vessel.id)}
          selection={selection}
        />
      )}
      empty={<QueryFallback query={comparisonQuery} />}
    />
  );
}
