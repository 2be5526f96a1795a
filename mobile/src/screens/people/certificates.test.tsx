import { fireEvent, screen } from "@testing-library/react-native";
import * as DocumentPicker from "expo-document-picker";

import {
  buildPage,
  buildUser,
  createPhoto,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildCertificate, buildPerson } from "../../../test/people";
import { CertificateFormScreen } from "./CertificateFormScreen";
import { MyCertificatesScreen } from "./MyCertificatesScreen";

jest.mock("expo-document-picker");

async function renderEditor() {
  await renderScreen(<CertificateFormScreen />, {
    params: { userId: "person-1", certificateId: "certificate-1" },
  });
  await screen.findByText("Saved scan");
}

async function saveEdit() {
  await pressButton("Save");
  await screen.findByText("Previous screen");
  return getRequests("PATCH /certificates/:id")[0]?.body;
}

beforeEach(() => {
  mockApi({
    "GET /users/:id": buildPerson(),
    "GET /certificates/:id": buildCertificate({ scanContentType: "application/pdf" }),
    "PATCH /certificates/:id": buildCertificate(),
    "POST /certificates": buildCertificate(),
  });
});

it("requires an expiry date", async () => {
  await renderScreen(<CertificateFormScreen />, { params: { userId: "person-1" } });

  await pressButton("Save");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});

it("uploads a new certificate with its scan", async () => {
  const { uri, name } = createPhoto("scan.pdf", "%PDF-1.7");
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, mimeType: "application/pdf", size: 8, lastModified: 0 }],
  });
  await renderScreen(<CertificateFormScreen />, { params: { userId: "person-1" } });

  await pressButton("Valid until: Choose");
  fireEvent.press(screen.getByLabelText("Next year"));
  fireEvent.press(screen.getByLabelText("Monday 31 January 2028"));
  await pressButton("Choose PDF");
  await screen.findByText("scan.pdf");
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /certificates")[0]?.body).toMatchObject({
    userId: "person-1",
    expiresOn: "2028-01-31",
    scan: expect.anything(),
  });
});

it("keeps the stored scan on an edit", async () => {
  await renderEditor();

  expect(await saveEdit()).not.toHaveProperty("scan");
});

it("removes the stored scan", async () => {
  await renderEditor();

  await pressButton("Remove scan");

  expect(await saveEdit()).toMatchObject({ scan: null });
});

it("shows crew their own certificates", async () => {
  mockApi({
    "GET /certificates": buildPage([
      buildCertificate({
        kind: "other",
        name: "VHF licence",
        status: "expired",
        expiresOn: "2026-12-31",
      }),
    ]),
  });

  await renderScreen(<MyCertificatesScreen />, { user: buildUser({ role: "crew" }) });

  expect(await screen.findByText("VHF licence")).toBeOnTheScreen();
  expect(screen.getByText("Expired on 31 Dec 2026")).toBeOnTheScreen();
});
