import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../theme";
import { Column } from "./Column";
import { FieldMessage, type FieldProps } from "./FieldFrame";
import { ListRow } from "./ListRow";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";
import { Text } from "./Text";

export interface StepperProps extends Pick<FieldProps, "label" | "hint" | "error"> {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
}: StepperProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Column role="group" aria-label={label}>
      <ListRow
        title={label}
        subtitle={hint}
        action={
          <Row gap="none">
            <RoundButton
              icon={Minus}
              label={t("decrease", { label })}
              disabled={value <= min}
              onPress={() => onChange(value - 1)}
            />
            <Text
              aria-live="polite"
              variant="subheading"
              align="center"
              tabular
              style={styles.value}
            >
              {value}
            </Text>
            <RoundButton
              icon={Plus}
              label={t("increase", { label })}
              disabled={value >= max}
              onPress={() => onChange(value + 1)}
            />
          </Row>
        }
      />
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: sizes.tile },
});
