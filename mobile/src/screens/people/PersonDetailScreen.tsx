import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "../../components/CallButton";
import { QueryView } from "../../components/QueryView";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useUser } from "../../core/api/users";
import { formatPosition } from "../../core/format/people";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { Panes } from "../../ui/Panes";
import { RoundButton } from "../../ui/RoundButton";
import { Screen } from "../../ui/Screen";
import { AbsencesCard } from "./AbsencesCard";
import { AccessCard } from "./AccessCard";
import { AssignmentsCard } from "./AssignmentsCard";
import { CertificatesCard } from "./CertificatesCard";
import { DetailsCard } from "./DetailsCard";
import { PersonalDataCard } from "./PersonalDataCard";
import { PersonSummary } from "./PersonSummary";

export function PersonDetailScreen(): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const { userId } = useRouteParams<"PersonDetail">();
  const query = useUser(userId);
  const { data } = query;

  return (
    <Screen
      title={data?.name ?? t("person")}
      subtitle={data && formatPosition(data)}
      onBack={() => navigation.goBack()}
      actions={
        data &&
        !data.anonymizedAt && (
          <>
            <CallButton name={data.name} phone={data.phone} />
            <RoundButton
              icon={Pencil}
              label={t("edit")}
              onPress={() => navigation.navigate("PersonForm", { userId })}
            />
          </>
        )
      }
      onRefresh={refetchActiveQueries}
    >
      <QueryView query={query}>
        {(person) => (
          <Panes
            primary={
              <>
                <PersonSummary person={person} />
                <AssignmentsCard person={person} />
                <AbsencesCard person={person} />
              </>
            }
            secondary={
              <>
                <CertificatesCard person={person} />
                <DetailsCard person={person} />
                {!person.anonymizedAt && <AccessCard person={person} />}
                <PersonalDataCard user={person} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
