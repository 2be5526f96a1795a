import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useVessel } from "../core/api/vessels";
import { joinFacts, preventLineBreaks } from "../core/format/text";
import { useAppNavigation } from "../core/navigation/hooks";
import type { VesselTabName } from "../core/navigation/params";
import { sizes, useIsWide } from "../theme";
import { Button } from "../ui/Button";
import { RoundButton } from "../ui/RoundButton";
import { Row } from "../ui/Row";
import { ScreenFrame } from "../ui/ScreenFrame";
import { SegmentedControl } from "../ui/SegmentedControl";
import { CallButton } from "./CallButton";
import { isAccessDenied } from "./QueryView";

const TAB_NAMES: VesselTabName[] = ["crew", "bunker", "tasks"];

interface VesselFrameProps extends PropsWithChildren {
  vesselId: string;
  tab: VesselTabName;
  /** Pinned to the bottom on a phone, and in the header on a computer. */
  mainAction: { label: string; onPress: () => void };
  /** A button before the main one. */
  secondaryAction?: ReactNode;
}

/** The header and tabs of Vessel Detail, around a `ScrollBody` or a `List`. */
export function VesselFrame({
  vesselId,
  tab,
  mainAction,
  secondaryAction,
  children,
}: VesselFrameProps): ReactElement {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { data: vessel, error } = useVessel(vesselId);
  const frameProps = { onBack: () => navigation.goBack(), children };
  if (!vessel || isAccessDenied(error))
    return <ScreenFrame title={t("vesselTabs.label")} {...frameProps} />;

  const facts = [
    vessel.registrationNo && t("registration", { number: vessel.registrationNo }),
    preventLineBreaks(t("minimumCrew", { count: vessel.minCrew })),
  ];
  const buttons = (
    <Row>
      {secondaryAction}
      <Button icon={Plus} compact={isWide} grow={!isWide} {...mainAction} />
    </Row>
  );
  return (
    <ScreenFrame
      title={vessel.name}
      subtitle={joinFacts(...facts)}
      actions={
        <>
          <CallButton name={vessel.name} phone={vessel.phone} />
          <RoundButton
            icon={Pencil}
            label={t("editVessel")}
            onPress={() => navigation.navigate("VesselForm", { vesselId })}
          />
          {isWide && buttons}
        </>
      }
      toolbar={
        <View style={isWide && styles.wideTabs}>
          <SegmentedControl
            label={t("vesselTabs.label")}
            options={TAB_NAMES.map((name) => ({ value: name, label: t(`vesselTabs.${name}`) }))}
            value={tab}
            onChange={(name) => navigation.setParams({ tab: name })}
          />
        </View>
      }
      footer={!isWide && buttons}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({ wideTabs: { maxWidth: sizes.narrowDialogWidth } });
