import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { CodedError, getErrorMessage } from "../../core/api/errors";
import { IMAGE_MIME_TYPES, PDF_MIME_TYPE, prepareFile } from "../../core/files/prepareFile";
import type { LocalFile } from "../../platform/localFile";
import {
  HAS_PHOTO_PICKERS,
  PermissionDeniedError,
  type PickedFile,
  pickDocuments,
  pickFromCamera,
  pickFromGallery,
} from "../../platform/pickers";
import { Notice } from "../../ui/Notice";
import { PendingInputContext } from "../form/PendingInputContext";
import { useFileDrop } from "./useFileDrop";

interface FilePickerOptions {
  allowPdf?: boolean;
  /** Leaves photos at their full size. The default is `allowPdf`. */
  keepOriginal?: boolean;
  maxCount?: number;
  onPick: (files: LocalFile[]) => void;
}

interface FileSource {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface FilePicker {
  /** Props for one button per source that this platform has. */
  sources: FileSource[];
  /** A file is dragged over the window. Dropping it picks it. */
  isDragging: boolean;
  isPreparing: boolean;
  /** Why the last attempt gave no file. The caller renders it. */
  notice: ReactElement | null;
}

export function useFilePicker({
  allowPdf = false,
  keepOriginal,
  maxCount = 1,
  onPick,
}: FilePickerOptions): FilePicker {
  const { t } = useTranslation("files");
  const [failure, setFailure] = useState<unknown>();
  const [isPreparing, setIsPreparing] = useState(false);
  const setIsInputPending = useContext(PendingInputContext);

  async function runPicker(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
    if (isPreparing) return;
    setFailure(undefined);
    const files: LocalFile[] = [];
    try {
      const pickedFiles = await pickFiles();
      setIsPreparing(true);
      setIsInputPending(true);
      // One at a time, since a decoded photo takes up to 200 MB.
      for (const file of pickedFiles.slice(0, maxCount))
        files.push(await prepareFile(file, { allowPdf, keepOriginal }));
      if (pickedFiles.length > maxCount) throw new CodedError([{ code: "too_many_files_picked" }]);
    } catch (error) {
      setFailure(error);
    }
    setIsPreparing(false);
    setIsInputPending(false);
    if (files.length > 0) onPick(files);
  }

  const isDragging = useFileDrop((files) => void runPicker(async () => files));

  function createSource(
    label: string,
    icon: LucideIcon,
    pickFiles: () => Promise<PickedFile[]>,
  ): FileSource {
    return { label, icon, onPress: () => void runPicker(pickFiles) };
  }

  function listSources(): FileSource[] {
    const mimeTypes = allowPdf ? [PDF_MIME_TYPE, ...IMAGE_MIME_TYPES] : IMAGE_MIME_TYPES;
    const pickFromFiles = (): Promise<PickedFile[]> => pickDocuments(mimeTypes, maxCount);
    if (!HAS_PHOTO_PICKERS)
      return [createSource(t(allowPdf ? "chooseFile" : "choosePhoto"), Upload, pickFromFiles)];

    return [
      createSource(t("takePhoto"), Camera, pickFromCamera),
      createSource(t("choosePhoto"), Images, () => pickFromGallery(maxCount)),
      ...(allowPdf ? [createSource(t("choosePdf"), FileText, pickFromFiles)] : []),
    ];
  }

  return {
    sources: listSources(),
    isDragging,
    isPreparing,
    notice: failure === undefined ? null : <PickerNotice failure={failure} />,
  };
}

function PickerNotice({ failure }: { failure: unknown }): ReactElement {
  const { t } = useTranslation("files");
  if (!(failure instanceof PermissionDeniedError))
    return <Notice tone="danger" message={getErrorMessage(failure)} />;
  return (
    <Notice
      tone="warning"
      title={t("cameraDeniedTitle")}
      message={t("cameraDeniedMessage")}
      action={{ label: t("openSettings"), onPress: () => void Linking.openSettings() }}
    />
  );
}
