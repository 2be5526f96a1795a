import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} large />
        <Column grow>
          <Text variant="heading">{user.name}</Text>
          <Text
            variant="caption"
            color="secondary"
          >{`${t(`common:roles.${user.role}`)} · ${user.email}`}</Text>
        </Column>
      </Row>
      <Divider />
      <ListRow
        title={t("phone.title")}
        subtitle={user.phone || t("phone.missing")}
        leading={<IconTile icon={Phone} tone="neutral" />}
        onPress={() => navigation.navigate("PhoneForm")}
      />
    </Card>
  );
}
