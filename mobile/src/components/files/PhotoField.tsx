import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { ApiPath } from "../../core/api/transport";
import { PDF_MIME_TYPE } from "../../core/files/prepareFile";
import type { LocalFile } from "../../platform/localFile";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { FieldFrame, type FieldProps } from "../../ui/FieldFrame";
import { Icon } from "../../ui/Icon";
import { Panel } from "../../ui/Panel";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ImageViewer } from "./ImageViewer";
import { type ImageLocation, RemoteImage } from "./RemoteImage";
import { useFilePicker } from "./useFilePicker";

const TILE_SIZE = 2 * sizes.control;

/** A photo that the server already has, in the edit form of its record. */
interface StoredPhoto {
  path: ApiPath;
}

interface PhotoFieldProps<Photo> extends FieldProps {
  value: Photo[];
  onChange: (photos: (NoInfer<Photo> | LocalFile)[]) => void;
  maxCount?: number;
  allowPdf?: boolean;
}

function getLocation(photo: LocalFile | StoredPhoto): ImageLocation {
  return "uri" in photo ? { uri: photo.uri } : { path: photo.path };
}

export function PhotoField<Photo extends LocalFile | StoredPhoto>({
  value,
  onChange,
  maxCount = 1,
  allowPdf,
  hint,
  ...frameProps
}: PhotoFieldProps<Photo>): ReactElement {
  const { t } = useTranslation("files");
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const remainingCount = maxCount - value.length;
  const { sources, isDragging, isPreparing, notice } = useFilePicker({
    allowPdf,
    keepOriginal: false,
    maxCount: remainingCount,
    onPick: (photos) => onChange([...value, ...photos]),
  });
  const isAtLimit = maxCount > 1 && remainingCount === 0;

  return (
    <FieldFrame {...frameProps} hint={isAtLimit ? t("photoLimit", { maxCount }) : hint}>
      <Row wrap align="stretch">
        {value.map((photo: LocalFile | StoredPhoto, index) => (
          <View key={"uri" in photo ? photo.uri : photo.path}>
            {"uri" in photo && photo.mimeType === PDF_MIME_TYPE ? (
              <Panel gap="xs" align="center" justify="center" style={styles.thumbnail}>
                <Icon icon={FileText} size="large" color="link" />
                <Text variant="small" align="center" numberOfLines={2}>
                  {photo.name}
                </Text>
              </Panel>
            ) : (
              <Touchable
                aria-label={t("viewPhoto", { position: index + 1 })}
                onPress={() => setViewedIndex(index)}
              >
                <RemoteImage {...getLocation(photo)} style={styles.thumbnail} />
              </Touchable>
            )}
            <Touchable
              aria-label={t("removePhoto", { position: index + 1 })}
              // `onPick` appends to the photos as they were when the picker opened.
              disabled={isPreparing}
              onPress={() => onChange(value.filter((other) => other !== photo))}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <Icon icon={X} size="small" color="inverse" />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 &&
          sources.map(({ label, icon, onPress }) => (
            <Touchable
              key={label}
              feedback="highlight"
              disabled={isPreparing}
              onPress={onPress}
              style={[
                styles.source,
                Boolean(frameProps.error) && styles.invalidSource,
                isDragging && styles.dropTarget,
              ]}
            >
              {isPreparing ? (
                <ActivityIndicator aria-hidden />
              ) : (
                <Icon icon={icon} size="large" color="link" />
              )}
              <Text variant="captionStrong" align="center">
                {label}
              </Text>
            </Touchable>
          ))}
      </Row>
      {notice}
      {viewedIndex !== undefined && (
        <ImageViewer
          title={frameProps.label}
          images={value.map(getLocation)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  // The border keeps the mark visible on a photo of its own colour.
  removeMark: {
    padding: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.textInverse,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  source: {
    flexGrow: 1,
    flexBasis: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: sizes.border,
    borderStyle: "dashed",
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
  },
  dropTarget: { borderColor: colors.link, backgroundColor: colors.tones.info.background },
  invalidSource: { borderColor: colors.tones.danger.solid },
}));
