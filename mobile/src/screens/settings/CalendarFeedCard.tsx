import { setStringAsync } from "expo-clipboard";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showErrorToast } from "../../components/showErrorToast";
import { useCalendarFeed, useSetCalendarFeedEnabled } from "../../core/api/calendarFeed";
import { getErrorMessage, getOptionalErrorMessage } from "../../core/api/errors";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Notice } from "../../ui/Notice";
import { Panel } from "../../ui/Panel";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { SwitchField } from "../../ui/SwitchField";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { showToast } from "../../ui/Toast";

export function CalendarFeedCard(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { data: feed, error, refetch } = useCalendarFeed();
  const { mutate, isPending, variables: pendingValue } = useSetCalendarFeedEnabled();
  return (
    <Card>
      <SwitchField
        label={t("calendar.title")}
        hint={t("calendar.hint")}
        value={isPending ? pendingValue : Boolean(feed?.url)}
        disabled={!feed || isPending}
        onChange={(isEnabled) => mutate(isEnabled, { onError: showErrorToast })}
      />
      {error && !feed && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
      )}
      {feed?.url && <FeedLink url={feed.url} />}
    </Card>
  );
}

function FeedLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation("settings");
  const [isResetting, setIsResetting] = useState(false);
  const { mutate, isPending, error } = useSetCalendarFeedEnabled();

  function copyLink(): void {
    setStringAsync(url).then(() => showToast({ message: t("calendar.copied") }), showErrorToast);
  }

  function openCalendarApp(): void {
    Linking.openURL(url.replace(/^https?:/, "webcal:")).catch(() =>
      showToast({ tone: "danger", message: t("calendar.noApp") }),
    );
  }

  function handleReset(): void {
    setIsResetting(false);
    showToast({ message: t("calendar.resetDone") });
  }

  return (
    <>
      <Panel>
        <Row>
          <Text variant="caption" color="secondary" numberOfLines={2} selectable grow>
            {url}
          </Text>
          <RoundButton icon={Copy} variant="plain" label={t("calendar.copy")} onPress={copyLink} />
        </Row>
      </Panel>
      <Button
        compact
        icon={CalendarPlus}
        label={t("calendar.subscribe")}
        onPress={openCalendarApp}
      />
      <Row gap="lg">
        <Text variant="caption" color="secondary" grow>
          {t("calendar.secret")}
        </Text>
        <TextLink label={t("calendar.reset")} onPress={() => setIsResetting(true)} />
      </Row>
      <ConfirmDialog
        isOpen={isResetting}
        title={t("calendar.resetTitle")}
        message={t("calendar.resetMessage")}
        confirmLabel={t("calendar.reset")}
        isLoading={isPending}
        error={getOptionalErrorMessage(error)}
        onConfirm={() => mutate(true, { onSuccess: handleReset })}
        onCancel={() => setIsResetting(false)}
      />
    </>
  );
}
