import Anchor from "lucide-react-native/icons/anchor";
import Phone from "lucide-react-native/icons/phone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useVessels } from "../../core/api/vessels";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { EmptyView } from "../../ui/EmptyView";
import { FormFrame } from "../../ui/FormFrame";
import { startCall } from "../CallButton";
import { QueryFallback } from "../QueryView";

export interface EntryVessel {
  id: string;
  name: string | undefined;
}

interface VesselEntryGateProps {
  title: string;
  /** Defaults to the vessel of the current assignment. */
  vesselId: string | undefined;
  needsCaptain?: boolean;
  children: (vessel: EntryVessel) => ReactNode;
}

/** Mounts a form for one vessel, or explains why the user has no vessel to enter it for. */
export function VesselEntryGate({
  title,
  vesselId,
  needsCaptain,
  children,
}: VesselEntryGateProps): ReactNode {
  const { t } = useTranslation("onBoard");
  const navigation = useAppNavigation();
  const { query, current: assignment, isCaptain } = useCurrentAssignment();
  const { data: vessels } = useVessels();
  const officePhone = useCurrentUser().company.phone;
  const ownVesselId = isCaptain || !needsCaptain ? assignment?.vesselId : undefined;

  // Once chosen, the vessel stays, so an assignment that ends cannot remove a half-typed form.
  const [id, setId] = useState(vesselId);
  if (!id && ownVesselId) setId(ownVesselId);

  if (id) {
    const ownName = assignment?.vesselId === id ? assignment.vesselName : undefined;
    return children({ id, name: ownName ?? vessels?.find((vessel) => vessel.id === id)?.name });
  }
  return (
    <FormFrame title={title} onClose={() => navigation.goBack()}>
      <QueryFallback query={query}>
        <EmptyView
          icon={Anchor}
          tone="neutral"
          title={t(assignment ? "notCaptain" : "notOnBoard")}
          message={t("callOffice")}
          action={
            officePhone
              ? { label: t("callOfficeAction"), icon: Phone, onPress: () => startCall(officePhone) }
              : undefined
          }
        />
      </QueryFallback>
    </FormFrame>
  );
}
