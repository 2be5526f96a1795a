import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";

import { i18n } from "../../core/i18n/i18n";

export type ZodForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
>;

/** The message of a rule that declares none of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const isEmpty = issue.input === "" || issue.input === null || issue.input === undefined;
  if (isEmpty) return i18n.t("errors:errors.required");

  const isText = typeof issue.input === "string";
  if (issue.code === "too_big") {
    return i18n.t(isText ? "errors:tooLong" : "errors:tooLarge", {
      maximum: String(issue.maximum),
    });
  }
  if (issue.code === "too_small" && issue.origin === "number") {
    return i18n.t("errors:tooSmall", { minimum: String(issue.minimum) });
  }
  const isEmail = issue.code === "invalid_format" && issue.format === "email";
  return i18n.t(isEmail ? "errors:invalidEmail" : "errors:errors.invalid");
}

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}
