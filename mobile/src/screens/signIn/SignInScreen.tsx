import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LANGUAGE_OPTIONS, getLanguage } from "../../core/i18n/i18n";
import { createThemedStyles, sizes, spacing, useIsWide } from "../../theme";
import { BrandMark } from "../../ui/BrandMark";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { ProductPanel } from "./ProductPanel";

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 2 * sizes.control;

export function SignInScreen(): ReactElement {
  const { t, i18n } = useTranslation("signIn");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <Row role="main" gap="none" align="stretch" grow style={styles.screen}>
      {isWide && <ProductPanel />}
      <Column grow style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column gap="xxxl" justify={isWide ? "center" : undefined} style={styles.step}>
            {!isWide && <BrandMark large />}
            {isCodeSent ? (
              <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
            )}
          </Column>
          <SegmentedControl
            role="radiogroup"
            label={t("language")}
            options={LANGUAGE_OPTIONS}
            value={getLanguage()}
            onChange={(language) => void i18n.changeLanguage(language)}
          />
        </KeyboardAwareScrollView>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.narrowDialogWidth,
    alignSelf: "center",
    padding: spacing.xxl,
  },
  step: { flexGrow: 1, paddingVertical: spacing.xxxl },
}));
