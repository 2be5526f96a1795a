import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

import * as namespaces from "./namespaces";

const SOURCE_DIRECTORY = path.join(__dirname, "../..");

function flattenTexts(texts: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listVariablesByKey(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => {
      const variables = new Set(text.match(/(?<={{)\w+/g));
      // A singular may spell out its number in one language only.
      if (key.endsWith("_one")) variables.delete("count");
      return [key, variables];
    }),
  );
}

const sources = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((file) => /(?<!\.test|\.d)\.tsx?$/.test(file) && !file.includes("namespaces"))
  .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8"));

/** The string literals that could be keys, as patterns in which each `${...}` matches any word. */
function listKeyPatterns(source: string) {
  const literals = source.match(/(?<=["`])(?:[\w.:]|\$\{[^}]+\})+(?=["`])/g) ?? [];
  return (
    literals
      .map((literal) => literal.split(/\$\{[^}]+\}/))
      .filter((staticParts) => /\w/.test(staticParts.join("")))
      .map((staticParts) => staticParts.join("\\w+").replaceAll(".", "\\."))
      // i18next appends plural and context suffixes itself.
      .map((pattern) => new RegExp(`^${pattern}(_\\w+)?$`))
  );
}

const sourcePatterns = sources.map((source) => ({ source, patterns: listKeyPatterns(source) }));

function isKeyUsed(namespaceName: string, key: string) {
  return sourcePatterns.some(({ source, patterns }) => {
    const isInScope = namespaceName === "common" || source.includes(`"${namespaceName}"`);
    return patterns.some(
      (pattern) => pattern.test(`${namespaceName}:${key}`) || (isInScope && pattern.test(key)),
    );
  });
}

describe.each(Object.entries(namespaces))("namespace %s", (name, namespace) => {
  it.each(["nl", "de"] as const)("has the English keys and variables in %s", (language) => {
    expect(listVariablesByKey(namespace[language])).toEqual(listVariablesByKey(namespace.en));
  });

  it("has no unused key", () => {
    const keys = flattenTexts(namespace.en).map(([key]) => key);

    expect(keys.filter((key) => !key.startsWith("errors.") && !isKeyUsed(name, key))).toEqual([]);
  });
});

it("translates each API error code in one namespace only", () => {
  const errorKeys = Object.values(namespaces)
    .flatMap((namespace) => flattenTexts(namespace.en).map(([key]) => key))
    .filter((key) => key.startsWith("errors."));

  expect(errorKeys.filter((key, index) => errorKeys.indexOf(key) !== index)).toEqual([]);
});
