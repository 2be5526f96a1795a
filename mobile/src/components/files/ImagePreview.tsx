import Maximize from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { ApiPath } from "../../core/api/transport";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Chip } from "../../ui/Chip";
import { Touchable } from "../../ui/Touchable";
import { ImageViewer } from "./ImageViewer";
import { RemoteImage } from "./RemoteImage";

interface ImagePreviewProps {
  path: ApiPath;
  title: string;
  openLabel: string;
  minHeight: number;
}

/** A document's image, as high as its parent allows. A tap opens it full screen. */
export function ImagePreview({
  path,
  title,
  openLabel,
  minHeight,
}: ImagePreviewProps): ReactElement {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable feedback="highlight" onPress={() => setIsViewerOpen(true)} style={styles.target}>
        <RemoteImage path={path} contentFit="contain" style={[styles.image, { minHeight }]} />
        <View style={styles.hint}>
          <Chip icon={Maximize} label={openLabel} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer title={title} images={[{ path }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexGrow: 1, borderRadius: radii.lg },
  image: {
    flexGrow: 1,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  hint: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
}));
