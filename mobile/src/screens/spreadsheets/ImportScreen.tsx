import type { ReactElement } from "react";

import { IMPORT_KINDS, type ImportKind } from "../../core/api/spreadsheets";
import { useRouteParams } from "../../core/navigation/hooks";
import { CodePageSheet } from "./CodePageSheet";
import { ImportResult } from "./ImportResult";
import { ImportReview } from "./ImportReview";
import { ImportStart } from "./ImportStart";
import { useImport } from "./useImport";

export function ImportScreen(): ReactElement {
  const params = useRouteParams<"Import">();
  const kind = IMPORT_KINDS.find((name) => name === params.kind) ?? "vessels";
  return <ImportSteps key={kind} kind={kind} />;
}

function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const flow = useImport(kind);
  if (flow.result) return <ImportResult kind={kind} counts={flow.result} />;
  return (
    <>
      {flow.review ? (
        <ImportReview key={flow.review.source.file.uri} kind={kind} flow={flow} {...flow.review} />
      ) : (
        <ImportStart kind={kind} flow={flow} />
      )}
      {flow.codePageQuestion && <CodePageSheet {...flow.codePageQuestion} />}
    </>
  );
}
