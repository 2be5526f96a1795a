import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";

import { FormError } from "../../components/form";
import { useRequestCode, useVerifyCode } from "../../core/api/auth";
import { HttpError } from "../../core/api/errors";
import { playHaptic } from "../../platform/haptics";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import { getSignInErrorMessage } from "./getSignInErrorMessage";
import { ResendLink } from "./ResendLink";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

function isCodeRejected(error: Error | null): error is HttpError {
  return error instanceof HttpError && error.status === 400;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation("signIn");
  const [code, setCode] = useState("");
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(email);
  const codeError = isCodeRejected(verifyCode.error) ? verifyCode.error : undefined;
  // An attempt that timed out may have used up a correct code.
  const needsNewCode = codeError?.followsTimeout || codeError?.hasCode("code_expired");
  const error = isIncomplete
    ? t("codeIncomplete")
    : getSignInErrorMessage(verifyCode.error ?? requestCode.error);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function submitCode(enteredCode: string): void {
    const isComplete = enteredCode.length === CODE_LENGTH;
    setIsIncomplete(!isComplete);
    if (!isComplete || verifyCode.isPending) return;

    requestCode.reset();
    verifyCode.mutate(enteredCode, {
      onError: (failure) => {
        playHaptic("error");
        if (isCodeRejected(failure)) setCode("");
      },
    });
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setIsIncomplete(false);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) submitCode(enteredCode);
  }

  function sendNewCode(): void {
    if (requestCode.isPending) return;
    setCode("");
    verifyCode.reset();
    requestCode.mutate(email, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  return (
    <Column gap="xl">
      <Column gap="sm">
        <Text role="heading" aria-level={1} variant="title">
          {t("codeTitle")}
        </Text>
        <Column>
          <Text color="secondary">{t("codeMessage")}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </Column>
      </Column>
      <CodeInput
        label={t("code")}
        value={code}
        isInvalid={codeError !== undefined && !needsNewCode && code === ""}
        onChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      {requestCode.isSuccess && <Notice tone="success" message={t("newCodeSent")} />}
      {needsNewCode ? (
        <>
          <Notice tone="warning" message={codeError?.followsTimeout ? t("interrupted") : error} />
          <Button label={t("sendNewCode")} onPress={sendNewCode} />
        </>
      ) : (
        <>
          <FormError error={error} />
          <Button
            label={t("signIn")}
            isLoading={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      )}
      <Row justify="space-between" wrap>
        <ResendLink key={resendCount} onPress={sendNewCode} />
        <TextLink label={t("useAnotherAddress")} onPress={onChangeEmail} />
      </Row>
    </Column>
  );
}
