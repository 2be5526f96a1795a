import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ImagePreview } from "../../components/files";
import { showErrorToast } from "../../components/showErrorToast";
import type { Expense } from "../../core/api/expenses";
import { openRemoteFile } from "../../core/files/downloads";
import { sizes } from "../../theme";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { getReceiptPath } from "./receiptPaths";

const MIN_HEIGHT = 8 * sizes.control;

/** The receipt, and for a PDF the button that opens the original. */
export function ReceiptView({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation("expenses");
  const path = getReceiptPath(expense.id, "preview");

  function openPdf(): void {
    const name = `${t("fields.receipt")} ${expense.spentOn}.pdf`;
    openRemoteFile({ path: getReceiptPath(expense.id, "original"), name }).catch(showErrorToast);
  }

  return (
    <Column gap="sm" style={styles.fill}>
      <ImagePreview
        path={path}
        title={t("fields.receipt")}
        openLabel={t("detail.viewReceipt")}
        minHeight={MIN_HEIGHT}
      />
      {expense.receiptIsPdf && (
        <Button label={t("detail.openPdf")} icon={FileText} variant="secondary" onPress={openPdf} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
