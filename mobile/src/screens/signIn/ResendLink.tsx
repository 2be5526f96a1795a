import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount, and then offers to send another code. */
export function ResendLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("signIn");
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Measured against the clock, since timers pause while the user is in the mail app.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(interval);
  }, []);

  if (remainingSeconds === 0) return <TextLink label={t("sendAgain")} onPress={onPress} />;
  return (
    <Text variant="caption" color="secondary" tabular>
      {t("sendAgainIn", { time: `0:${String(remainingSeconds).padStart(2, "0")}` })}
    </Text>
  );
}
