import ShipWheel from "lucide-react-native/icons/ship-wheel";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export const PRODUCT_NAME = "Walboord";

interface BrandMarkProps {
  /** A line under the product name, such as the company. */
  caption?: string;
  large?: boolean;
}

export function BrandMark({ caption, large }: BrandMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={[styles.tile, large && styles.large]}>
        <Icon icon={ShipWheel} size={large ? "huge" : "large"} color="onBrand" />
      </View>
      <Column grow>
        <Text variant="wordmark">{PRODUCT_NAME}</Text>
        {caption ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.brand,
  },
  large: { width: sizes.control, height: sizes.control },
}));
