import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { i18n } from "../core/i18n/i18n";
import { RoundButton } from "../ui/RoundButton";
import { showToast } from "../ui/Toast";

/** "+31 (0)6 1234-5678" gives "tel:+31612345678": a trunk zero is not dialled after a country code. */
function toPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^((?:\+|00)\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}

export function startCall(phone: string): void {
  Linking.openURL(toPhoneUrl(phone)).catch(() =>
    showToast({ tone: "danger", message: i18n.t("people:callUnavailable", { phone }) }),
  );
}

interface CallButtonProps {
  name: string;
  phone: string | null | undefined;
  /** Drops the fill, for use inside a field. */
  plain?: boolean;
}

/** Opens the dialler. Renders nothing without a `phone`. */
export function CallButton({ name, phone, plain }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation("people");
  if (!phone) return null;

  return (
    <RoundButton
      icon={Phone}
      variant={plain ? "plain" : "secondary"}
      label={t("call", { name })}
      onPress={() => startCall(phone)}
    />
  );
}
