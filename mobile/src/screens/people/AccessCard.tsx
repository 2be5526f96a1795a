import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../components/showErrorToast";
import { type User, useResendInvitation, useSetUserActive } from "../../core/api/users";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { showToast } from "../../ui/Toast";
import { DeactivationDialog } from "./DeactivationDialog";

function getAccessState({ active, email }: User): "deactivated" | "canSignIn" | "noEmail" {
  if (!active) return "deactivated";
  return email ? "canSignIn" : "noEmail";
}

export function AccessCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const [isDeactivating, setIsDeactivating] = useState(false);
  const invitation = useResendInvitation(person.id);
  const activation = useSetUserActive(person);
  const accessState = getAccessState(person);

  function resendInvitation(): void {
    invitation.mutate(undefined, {
      onSuccess: () => showToast({ message: t("invitationSent") }),
      onError: showErrorToast,
    });
  }

  function reactivatePerson(): void {
    activation.mutate(true, {
      onSuccess: () => showToast({ message: t("access.reactivated", { name: person.name }) }),
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <CardHeader
        title={t("access.title")}
        subtitle={t(`access.states.${accessState}`)}
        icon={KeyRound}
        tone="neutral"
      />
      {accessState === "canSignIn" && (
        <Button
          compact
          variant="secondary"
          icon={Mail}
          label={t("access.resendInvitation")}
          isLoading={invitation.isPending}
          onPress={resendInvitation}
        />
      )}
      {person.active ? (
        <Button
          compact
          variant="dangerTint"
          icon={UserX}
          label={t("access.deactivate")}
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <Button
          compact
          icon={UserCheck}
          label={t("access.reactivate")}
          isLoading={activation.isPending}
          onPress={reactivatePerson}
        />
      )}
      {isDeactivating && (
        <DeactivationDialog person={person} onClose={() => setIsDeactivating(false)} />
      )}
    </Card>
  );
}
