import { onlineManager } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { queryClient } from "../core/api/queryClient";
import { createThemedStyles } from "../theme";
import { Column } from "../ui/Column";
import { ErrorView } from "../ui/ErrorView";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation("errors");
  const styles = useStyles();

  function restartApp(): void {
    // Cached data may be the cause of the crash. Offline it is the only copy, so it then stays.
    if (onlineManager.isOnline()) queryClient.clear();
    onRestart();
  }

  return (
    <Column role="main" justify="center" grow style={styles.screen}>
      <ErrorView title={t("crashTitle")} message={t("crashMessage")} onRetry={restartApp} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
}));
