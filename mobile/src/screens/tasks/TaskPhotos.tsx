import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ImageViewer, RemoteImage } from "../../components/files";
import { type Task, listPhotos } from "../../core/api/tasks";
import { radii } from "../../theme";
import { Row } from "../../ui/Row";
import { Touchable } from "../../ui/Touchable";

export function TaskPhotos({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation("files");
  const [viewedIndex, setViewedIndex] = useState<number>();
  const photos = listPhotos(task, "preview");
  return (
    <Row wrap>
      {photos.map(({ id, path }, index) => (
        <Touchable
          key={id}
          aria-label={t("viewPhoto", { position: index + 1 })}
          onPress={() => setViewedIndex(index)}
          style={styles.tile}
        >
          <RemoteImage path={path} style={styles.photo} />
        </Touchable>
      ))}
      {viewedIndex !== undefined && (
        <ImageViewer
          title={task.title}
          images={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "30%", maxWidth: "50%" },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.md },
});
