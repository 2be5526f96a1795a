import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SpreadsheetsCard } from "../../components/SpreadsheetsCard";
import { useSignOut } from "../../components/useSignOut";
import { useCurrentUser } from "../../core/session/session";
import { Button } from "../../ui/Button";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { CalendarFeedCard } from "./CalendarFeedCard";
import { CompanyCard } from "./CompanyCard";
import { DevicesCard } from "./DevicesCard";
import { PreferencesCard } from "./PreferencesCard";
import { ProfileCard } from "./ProfileCard";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { role, company } = useCurrentUser();
  const { requestSignOut, dialog } = useSignOut();
  return (
    <Screen title={t("title")} subtitle={company.name}>
      <Panes
        primary={
          <>
            <ProfileCard />
            <PreferencesCard />
            <CalendarFeedCard />
          </>
        }
        secondary={
          <>
            <CompanyCard />
            {role === "office" && <SpreadsheetsCard />}
            <DevicesCard />
            <Button
              variant="secondary"
              icon={LogOut}
              label={t("common:signOut")}
              onPress={requestSignOut}
            />
          </>
        }
      />
      {dialog}
    </Screen>
  );
}
