import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

import { DarkSurface, createThemedStyles, spacing } from "../../theme";
import { Chip } from "../../ui/Chip";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { type ImageLocation, RemoteImage } from "./RemoteImage";

const MAX_SCALE = 6;
const ZOOM_STEP = 1.6;

interface ImageViewerProps {
  title: string;
  images: readonly ImageLocation[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows images full screen while it is mounted. Pinch, double tap or use the buttons to zoom. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  return (
    <Modal
      aria-label={props.title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <DarkSurface>
        <ViewerContent {...props} />
      </DarkSurface>
    </Modal>
  );
}

function ViewerContent({
  title,
  images,
  initialIndex = 0,
  onClose,
}: ImageViewerProps): ReactElement {
  const { t } = useTranslation(["files", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];

  function zoomBy(factor: number): void {
    const scale = (zoomRef.current?.getState().scale ?? 1) * factor;
    zoomRef.current?.zoom(Math.min(Math.max(scale, 1), MAX_SCALE));
  }

  // A Modal is a separate native window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.viewer}>
      {image && (
        <ResumableZoom key={index} ref={zoomRef} maxScale={MAX_SCALE}>
          <RemoteImage
            {...image}
            label={title}
            contentFit="contain"
            style={[styles.image, { width, height }]}
          />
        </ResumableZoom>
      )}
      <Row justify="flex-end" style={[styles.controls, { top: insets.top }]}>
        <RoundButton icon={ZoomOut} label={t("zoomOut")} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <RoundButton icon={ZoomIn} label={t("zoomIn")} onPress={() => zoomBy(ZOOM_STEP)} />
        <RoundButton icon={X} label={t("common:close")} onPress={onClose} />
      </Row>
      {images.length > 1 && (
        <Row gap="lg" justify="center" style={[styles.controls, { bottom: insets.bottom }]}>
          <RoundButton
            icon={ChevronLeft}
            label={t("previous")}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Chip label={t("position", { position: index + 1, total: images.length })} />
          <RoundButton
            icon={ChevronRight}
            label={t("next")}
            disabled={index === images.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  image: { backgroundColor: colors.page },
  controls: {
    position: "absolute",
    left: 0,
    right: 0,
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
}));
