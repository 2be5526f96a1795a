import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { useFileDrop } from "../../components/files/useFileDrop";
import { showErrorToast } from "../../components/showErrorToast";
import { CodedError } from "../../core/api/errors";
import {
  type CodePage,
  type CodePageAmbiguity,
  type ImportCounts,
  type ImportKind,
  type ImportPreview,
  type ImportSource,
  findCodePageAmbiguity,
  useCommitImport,
  usePreviewImport,
} from "../../core/api/spreadsheets";
import { playHaptic } from "../../platform/haptics";
import { type PickedFile, pickDocuments } from "../../platform/pickers";

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// Android and Windows report a CSV file under several types.
const MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
];

export interface Review {
  source: ImportSource;
  preview: ImportPreview;
}

export interface CodePageQuestion {
  ambiguity: CodePageAmbiguity;
  onChoose: (codePage: CodePage) => void;
  onClose: () => void;
}

export interface ImportFlow {
  /** The latest file that could be read. It stays while another is loading or has failed. */
  review: Review | undefined;
  result: ImportCounts | undefined;
  /** Why the latest file, mapping or commit was refused. */
  error: unknown;
  /** Set while the latest file cannot be read without its code page. */
  codePageQuestion: CodePageQuestion | undefined;
  /** A file is dragged over the window. Dropping it reads it. */
  isDragging: boolean;
  isReading: boolean;
  isCommitting: boolean;
  chooseFile: () => void;
  loadPreview: (source: ImportSource, onLoaded?: () => void) => void;
  commit: (sendsInvitations: boolean) => void;
}

function getHeaderKey({ columns }: ImportPreview): string {
  return JSON.stringify(columns.map((column) => column.header));
}

export function useImport(kind: ImportKind): ImportFlow {
  const previewMutation = usePreviewImport(kind);
  const commitMutation = useCommitImport(kind);
  const [review, setReview] = useState<Review>();
  const [error, setError] = useState<unknown>();

  function showError(failure: unknown): void {
    playHaptic("error");
    setError(failure);
  }

  function loadPreview(source: ImportSource, onLoaded?: () => void): void {
    setError(undefined);
    previewMutation.mutate(source, {
      onSuccess: (preview) => {
        const mapping = !source.mapping && review?.source.mapping;
        // A corrected copy of the file keeps the columns that the user matched.
        if (mapping && review && getHeaderKey(preview) === getHeaderKey(review.preview)) {
          loadPreview({ ...source, mapping }, onLoaded);
          return;
        }
        setReview({ source, preview });
        onLoaded?.();
      },
      onError: (failure) => {
        if (!findCodePageAmbiguity(failure)) showError(failure);
      },
    });
  }

  function getCodePageQuestion(): CodePageQuestion | undefined {
    const { error: failure, variables: source, reset } = previewMutation;
    const ambiguity = findCodePageAmbiguity(failure);
    if (!ambiguity || !source) return undefined;
    return {
      ambiguity,
      onChoose: (codePage) => loadPreview({ ...source, codePage }),
      onClose: reset,
    };
  }

  function acceptFiles([file]: PickedFile[]): void {
    if (!file) return;
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      showError(new CodedError([{ code: "spreadsheet_too_large" }]));
    } else {
      loadPreview({ file });
    }
  }

  const isDragging = useFileDrop(acceptFiles, useIsFocused() && commitMutation.data === undefined);

  function commitImport(sendsInvitations: boolean): void {
    if (!review) return;
    setError(undefined);
    commitMutation.mutate(
      { source: review.source, sendsInvitations },
      {
        onSuccess: () => playHaptic("success"),
        onError: (failure) => {
          // The stored records changed after the preview, so show the rows that now fail.
          if (failure instanceof CodedError && failure.hasCode("import_has_errors")) {
            loadPreview(review.source);
          }
          showError(failure);
        },
      },
    );
  }

  return {
    review,
    result: commitMutation.data,
    error,
    codePageQuestion: getCodePageQuestion(),
    isDragging,
    isReading: previewMutation.isPending,
    isCommitting: commitMutation.isPending,
    chooseFile: () => void pickDocuments(MIME_TYPES).then(acceptFiles).catch(showErrorToast),
    loadPreview,
    commit: commitImport,
  };
}
