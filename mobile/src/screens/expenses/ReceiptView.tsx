import FileText from "lucide-react-native/icons/file-text";
import Maximize from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ImageViewer, RemoteImage } from "../../components/files";
import { showErrorToast } from "../../components/showErrorToast";
import type { Expense } from "../../core/api/expenses";
import { openRemoteFile } from "../../core/files/downloads";
import { radii, sizes, spacing } from "../../theme";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { Touchable } from "../../ui/Touchable";
import { getReceiptPath } from "./receiptPaths";

const MIN_HEIGHT = 8 * sizes.control;

/** The receipt, as high as its parent allows. A tap opens it full screen. */
export function ReceiptView({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation("expenses");
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const path = getReceiptPath(expense.id, "preview");

  function openPdf(): void {
    const name = `${t("fields.receipt")} ${expense.spentOn}.pdf`;
    openRemoteFile({ path: getReceiptPath(expense.id, "original"), name }).catch(showErrorToast);
  }

  return (
    <Column gap="sm" style={styles.fill}>
      <Touchable feedback="highlight" onPress={() => setIsViewerOpen(true)} style={styles.fill}>
        <RemoteImage path={path} contentFit="contain" style={[styles.fill, styles.image]} />
        <View style={styles.hint}>
          <Chip icon={Maximize} label={t("detail.viewReceipt")} />
        </View>
      </Touchable>
      {expense.receiptIsPdf && (
        <Button label={t("detail.openPdf")} icon={FileText} variant="secondary" onPress={openPdf} />
      )}
      {isViewerOpen && (
        <ImageViewer
          title={t("fields.receipt")}
          images={[{ path }]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  image: { minHeight: MIN_HEIGHT, borderRadius: radii.lg },
  hint: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
