import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { buildErrorResponse, createPhoto, getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import type { ImportPreview, ImportRow } from "../../core/api/spreadsheets";
import { ImportScreen } from "./ImportScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const NEW_ROW: ImportRow = {
  number: 2,
  action: "create",
  title: "Jan Smit",
  details: ["Captain"],
  changes: [],
  errors: [],
};
const INVALID_ROW: ImportRow = {
  ...NEW_ROW,
  number: 3,
  action: "error",
  title: "Piet Kok",
  errors: [
    {
      code: "choice_unknown",
      columnLetter: "B",
      header: "Functie",
      value: "kok",
      choices: ["Captain", "Crew"],
      otherRowNumber: null,
      conflict: null,
    },
  ],
};

function buildPreview(rows: ImportRow[], overrides: Partial<ImportPreview> = {}): ImportPreview {
  const countRows = (action: string) => rows.filter((row) => row.action === action).length;
  return {
    sheetNames: [""],
    sheetName: "",
    fields: [
      { name: "name", label: "Name", isMissing: false },
      { name: "role", label: "Role", isMissing: false },
    ],
    columns: [
      { letter: "A", header: "Naam", sample: "Jan Smit", fieldName: "name" },
      { letter: "B", header: "Functie", sample: "kapitein", fieldName: "role" },
    ],
    counts: {
      create: countRows("create"),
      update: countRows("update"),
      unchanged: countRows("unchanged"),
      error: countRows("error"),
      recipient: countRows("create"),
    },
    rows,
    ...overrides,
  };
}

async function chooseFile(previewReply: object, size = 100) {
  mockApi({ "POST /imports/preview": previewReply });
  const asset = { ...createPhoto("crew.csv"), size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderScreen(<ImportScreen />, { params: { kind: "people" } });
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Choose file" })));
}

it.each([false, true])("imports with invitations ticked: %s", async (isTicked) => {
  mockApi({ "POST /imports/commit": buildPreview([NEW_ROW]).counts });
  await chooseFile(buildPreview([NEW_ROW]));

  const checkbox = await screen.findByRole("checkbox", { name: /Invite 1 person/ });
  if (isTicked) fireEvent.press(checkbox);
  await pressButton("Import 1 row");

  expect(await screen.findByText("1 row imported")).toBeOnTheScreen();
  expect(getRequests("POST /imports/commit")[0]?.body).toMatchObject({
    kind: "people",
    sendsInvitations: String(isTicked),
  });
});

it("shows only the errors, with row, column and cause, and offers no import", async () => {
  await chooseFile(buildPreview([NEW_ROW, INVALID_ROW]));

  expect(await screen.findByText("Row 3")).toBeOnTheScreen();
  expect(screen.getByText("Column B (Functie): kok")).toBeOnTheScreen();
  expect(screen.getByText("Use one of these: Captain, Crew.")).toBeOnTheScreen();
  expect(screen.queryByText("Jan Smit")).not.toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import/ })).not.toBeOnTheScreen();
});

it("asks which spelling is right, and imports with its code page", async () => {
  const spellings = [
    { codePage: "cp1252", text: "£ukasz" },
    { codePage: "cp1250", text: "Łukasz" },
  ];
  await chooseFile(
    buildErrorResponse(400, { code: "encoding_ambiguous", meta: { rowNumber: 2, spellings } }),
  );
  const preview = buildPreview([NEW_ROW]);
  mockApi({ "POST /imports/preview": preview, "POST /imports/commit": preview.counts });

  await pressButton(/^Łukasz/);
  await pressButton("Import 1 row");

  await screen.findByText("1 row imported");
  expect(getRequests("POST /imports/commit")[0]?.body).toMatchObject({ codePage: "cp1250" });
});

it("shows the old and new value of a change", async () => {
  const changes = [{ label: "Role", before: "Crew", after: "Captain" }];
  await chooseFile(buildPreview([{ ...NEW_ROW, action: "update", changes }]));

  expect(await screen.findByText("Role: Crew → Captain")).toBeOnTheScreen();
});

it("moves a field to the column that the user chooses", async () => {
  await chooseFile(buildPreview([NEW_ROW]));

  await pressButton("Match columns");
  await pressButton(/^B · Functie/);
  fireEvent.press(await screen.findByRole("radio", { name: "Name" }));
  await pressButton("Apply");

  await waitFor(() => expect(screen.queryByText("Apply")).not.toBeOnTheScreen());
  expect(getRequests("POST /imports/preview")[1]?.body.mapping).toBe("-,name");
});

it("keeps the matched columns for a corrected copy of the file", async () => {
  await chooseFile(buildPreview([INVALID_ROW]));
  await pressButton("Match columns");
  await pressButton("Apply");
  await waitFor(() => expect(screen.queryByText("Apply")).not.toBeOnTheScreen());
  mockApi({ "POST /imports/preview": buildPreview([NEW_ROW]) });

  await pressButton("Choose another file");

  expect(await screen.findByText("Ready to import")).toBeOnTheScreen();
  expect(getRequests("POST /imports/preview").at(-1)?.body.mapping).toBe("name,role");
});

it("shows the new errors when the data changed after the preview", async () => {
  await chooseFile(buildPreview([NEW_ROW]));
  await screen.findByText("Ready to import");
  mockApi({
    "POST /imports/commit": buildErrorResponse(409, { code: "import_has_errors" }),
    "POST /imports/preview": buildPreview([INVALID_ROW]),
  });

  await pressButton("Import 1 row");

  expect(await screen.findByText("1 row has an error")).toBeOnTheScreen();
  expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
});

it("names the cause when the file cannot be read", async () => {
  await chooseFile(buildErrorResponse(400, { code: "quote_unbalanced", meta: { rowNumber: 7 } }));

  expect(await screen.findByText(/Row 7 has a quotation mark/)).toBeOnTheScreen();
});

it("refuses a file above 5 MB without uploading it", async () => {
  await chooseFile(buildPreview([]), 6_000_000);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(getRequests("POST /imports/preview")).toEqual([]);
});

it("shares the template in the chosen language", async () => {
  mockApi({ "GET /imports/template": new Response("workbook") });
  await renderScreen(<ImportScreen />, { params: { kind: "vessels" } });

  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));
  await pressButton("Download template");

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(getRequests("GET /imports/template")[0]?.query).toEqual({
    kind: "vessels",
    language: "de",
  });
});
