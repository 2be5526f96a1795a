import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { Card } from "../../ui/Card";
import { IconLabel } from "../../ui/IconLabel";
import { ClaimRow } from "./ClaimRow";
import { describeContent } from "./claimText";
import type { OwnClaim } from "./useOwnClaims";

export function OwnClaimCard({ claim }: { claim: OwnClaim }): ReactElement {
  return (
    <Card onPress={claim.onOpen}>
      <ClaimRow
        thumbnail={claim.thumbnail}
        {...describeContent(claim.content)}
        detail={claim.reimbursementText}
        money={claim.content}
        trailing={claim.statusChip}
      />
      {claim.refusalReason && (
        <IconLabel icon={TriangleAlert} tone="danger" label={claim.refusalReason} />
      )}
    </Card>
  );
}
