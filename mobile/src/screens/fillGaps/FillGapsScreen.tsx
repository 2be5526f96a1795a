import CircleCheck from "lucide-react-native/icons/circle-check";
import ServerOff from "lucide-react-native/icons/server-off";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { useClientId } from "../../core/api/clientId";
import { getErrorMessage } from "../../core/api/errors";
import {
  isInProgress,
  useCancelGapFill,
  useGapFill,
  useStartGapFill,
} from "../../core/api/gapFills";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { EmptyView } from "../../ui/EmptyView";
import { ErrorView } from "../../ui/ErrorView";
import { ProposalReview } from "./ProposalReview";
import { SearchProgress } from "./SearchProgress";
import { StatusFrame } from "./StatusFrame";

/**
 * The run's id is kept in the URL, so a reload returns to the same proposals. Leaving the screen
 * cancels a run that has not ended.
 */
export function FillGapsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { vesselId, gapFillId } = useRouteParams<"FillGaps">() ?? {};
  return gapFillId ? (
    <Run id={gapFillId} onRestart={() => navigation.setParams({ gapFillId: undefined })} />
  ) : (
    <RunStarter vesselId={vesselId} />
  );
}

function RunStarter({ vesselId }: { vesselId: string | undefined }): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  const clientId = useClientId();
  const hasLeft = useRef(false);
  const { mutate: cancelRun } = useCancelGapFill();
  const { mutate, error } = useStartGapFill(({ id }) =>
    hasLeft.current ? cancelRun(id) : navigation.setParams({ gapFillId: id }),
  );

  useEffect(() => mutate({ vesselId, clientId }), [mutate, vesselId, clientId]);
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        hasLeft.current = true;
      }),
    [navigation],
  );

  if (!error) return <SearchProgress />;
  return (
    <StatusFrame>
      <ErrorView
        title={t("startFailed")}
        message={getErrorMessage(error)}
        onRetry={() => mutate({ vesselId, clientId })}
      />
    </StatusFrame>
  );
}

function Run({ id, onRestart }: { id: string; onRestart: () => void }): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  const query = useGapFill(id);
  const gapFill = query.data;
  const { mutate: cancelRun } = useCancelGapFill();
  const hasEnded = gapFill !== undefined && !isInProgress(gapFill);

  useEffect(
    () => (hasEnded ? undefined : navigation.addListener("beforeRemove", () => cancelRun(id))),
    [navigation, cancelRun, id, hasEnded],
  );

  if (!gapFill) {
    return (
      <StatusFrame>
        <QueryFallback query={query} />
      </StatusFrame>
    );
  }
  const { status } = gapFill;
  if (status === "queued" || status === "running") return <SearchProgress gapFill={gapFill} />;
  if (status === "done" && gapFill.proposals.length + gapFill.openGaps.length > 0) {
    return <ProposalReview gapFill={gapFill} onRestart={onRestart} />;
  }

  const text = { title: t(`ended.${status}.title`), message: t(`ended.${status}.message`) };
  return (
    <StatusFrame>
      {status === "done" || status === "applied" ? (
        <EmptyView
          {...text}
          icon={CircleCheck}
          tone="success"
          action={{ label: t("backToPlan"), onPress: () => navigation.goBack() }}
        />
      ) : (
        <ErrorView
          {...text}
          icon={status === "unavailable" ? ServerOff : undefined}
          onRetry={onRestart}
        />
      )}
    </StatusFrame>
  );
}
