import { COMPUTER } from "../support/browser";
import { createUser } from "../support/companies";
import { chooseFiles, getButton } from "../support/controls";
import { createClaim, createReceiptPhoto, listClaims, submitClaim } from "../support/expenses";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

const CREW = { name: "Andrei Popescu" };

test("a submitted claim is approved and paid, and the crew member sees it", async ({
  page,
  office,
  openDevice,
}) => {
  const crew = await createUser(office, CREW);
  const officePage = await openDevice(office.email);
  await officePage.goto("/expenses");
  await signIn(page, crew.email);
  await page.goto("/my-expenses");

  await submitClaim(page, await createReceiptPhoto(page), "42,50");

  await expect(getButton(officePage, /Andrei Popescu.*€42\.50/)).toBeVisible();
  await getButton(officePage, "Approve").click();
  await expect(getButton(page, /€42\.50\s*Approved/)).toBeVisible();
  await officePage.getByRole("tab", { name: "Approved" }).click();
  await getButton(officePage, "Mark paid: Andrei Popescu").click();
  await getButton(officePage, "Mark paid").click();
  await expect(getButton(page, /€42\.50\s*Paid/)).toBeVisible();
});

test("a rejection needs a reason, which the crew member sees", async ({
  page,
  office,
  openDevice,
}) => {
  const crew = await createUser(office, CREW);
  await createClaim(crew, await createReceiptPhoto(page));
  const crewPage = await openDevice(crew.email);
  await crewPage.goto("/my-expenses");
  await signIn(page, office.email);
  await page.goto("/expenses");

  await getButton(page, "Reject").click();
  await getButton(page, "Reject claim").click();
  await expect(page.getByText("Give a reason for rejecting.")).toBeVisible();
  expect((await listClaims(crew))[0].status).toBe("submitted");
  await page.getByLabel("Reason").fill("Private trip");
  await getButton(page, "Reject claim").click();

  await expect(getButton(crewPage, /€42\.50\s*Rejected\s*Private trip/)).toBeVisible();
});

test("a claim queued offline survives a restart and arrives once after a lost response", async ({
  page,
  context,
  office,
}) => {
  const crew = await createUser(office, CREW);
  const receipt = await createReceiptPhoto(page);
  await signIn(page, crew.email);
  await page.goto("/my-expenses");
  await page.getByText("No claims yet").waitFor();
  await context.setOffline(true);
  await submitClaim(page, receipt, "42.50");
  await expect(getButton(page, /€42\.50\s*Queued/)).toBeVisible();
  await page.close();

  await context.setOffline(false);
  const restartedPage = await context.newPage();
  const responseStatuses: number[] = [];
  await restartedPage.exposeFunction("recordStatus", (status) => responseStatuses.push(status));
  await restartedPage.addInitScript(() => {
    const browserFetch = window.fetch;
    window.fetch = async (url, init) => {
      const response = await browserFetch(url, init);
      if (!(init?.body instanceof FormData)) return response;
      const responseCount = await window["recordStatus"](response.status);
      if (responseCount === 1) throw new TypeError("The response was lost");
      return response;
    };
  });
  await restartedPage.goto("/my-expenses");

  await expect.poll(() => responseStatuses).toEqual([201, 200]);
  await expect(getButton(restartedPage, /€42\.50/)).toHaveText([/Submitted/]);
  const claims = await listClaims(office);
  expect(claims).toHaveLength(1);
  const { data: photo } = await office.api.GET("/api/expenses/{id}/receipt", {
    params: { path: { id: claims[0].id } },
    parseAs: "blob",
  });
  expect(photo.type).toBe("image/jpeg");
});

test("a bad file gets a message that names the cause, and the form keeps its values", async ({
  page,
  office,
}) => {
  const crew = await createUser(office, CREW);
  await signIn(page, crew.email);
  await page.goto("/my-expenses/new");
  await page.getByLabel("Amount").fill("42,50");
  await page.getByLabel("Note").fill("Train");

  for (const [mimeType, content, expectedMessage] of [
    ["text/plain", "Train, 42.50", /PDF/],
    ["image/jpeg", "", /empty/],
    ["image/jpeg", "not a photo", /damaged/],
    ["application/pdf", "%PDF-".padEnd(11 * 1024 * 1024), /10 MB/],
  ] as const) {
    await chooseFiles(page, { name: "receipt", mimeType, buffer: Buffer.from(content) });
    await expect(page.getByRole("alert")).toHaveText(expectedMessage);
  }

  await expect(page.getByLabel("Amount")).toHaveValue("42,50");
  await expect(page.getByLabel("Note")).toHaveValue("Train");
});

test("a claim whose PDF the server refuses is corrected without retyping", async ({
  page,
  office,
}) => {
  const crew = await createUser(office, CREW);
  const corruptPdf = { name: "a.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1") };
  await signIn(page, crew.email);
  await page.goto("/my-expenses");
  await submitClaim(page, corruptPdf, "42.50");

  await getButton(page, /Not sent.*damaged/).click();
  await getButton(page, "Remove photo 1").click();
  await chooseFiles(page, await createReceiptPhoto(page));
  await getButton(page, "Remove photo 1").waitFor();
  await getButton(page, "Submit claim").click();

  await expect(getButton(page, /€42\.50/)).toHaveText([/Submitted/]);
});

for (const [language, label] of [
  ["nl", "Dutch"],
  ["de", "German"],
] as const) {
  test(`the ${label} status tabs fit one row of a narrow phone`, async ({ page, office }) => {
    const planner = await createUser(office, { name: "Eva Bakker", role: "office", language });
    await signIn(page, planner.email);
    await page.setViewportSize({ width: 360, height: 780 });

    await page.goto("/expenses");

    await expect(page.getByRole("tablist", { name: "Status" })).toHaveCSS("height", "44px");
  });
}

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("Undo withdraws an approval, and leaving the screen does not", async ({ page, office }) => {
    const crew = await createUser(office, CREW);
    await createClaim(crew, await createReceiptPhoto(page));
    await signIn(page, office.email);
    await page.goto("/expenses");

    await getButton(page, "Approve").click();
    await getButton(page, "Undo").click();
    await getButton(page, "Approve").click();
    await page.getByText("Settings").click();

    expect((await listClaims(crew))[0].status).toBe("submitted");
    await expect.poll(async () => (await listClaims(crew))[0].status).toBe("approved");
  });

  test("month end pays a person's claims in euros in one go", async ({ page, office }) => {
    const crew = await createUser(office, CREW);
    const receipt = await createReceiptPhoto(page);
    const claims = [
      await createClaim(crew, receipt),
      await createClaim(crew, receipt, { amount: "640", currency: "CZK" }),
    ];
    const ids = claims.map((claim) => claim.id);
    await office.api.POST("/api/expenses/batch-approve", { body: { ids } });
    await signIn(page, office.email);
    await page.goto("/expenses?status=approved");

    await getButton(page, /^Travel.*CZK/).click();
    await getButton(page, /No euro amount recorded/).click();
    await page.getByLabel("Amount in euros").fill("25,60");
    await page.keyboard.press("Enter");
    await expect(page.getByText("2 to pay · €68.10")).toBeVisible();
    await getButton(page, "Mark paid: Andrei Popescu").click();
    await page.getByRole("dialog").getByRole("button", { name: "Mark paid" }).click();

    await expect(page.getByText("Nothing to pay")).toBeVisible();
    const { data: notifications } = await crew.api.GET("/api/notifications");
    expect(notifications.results[0]).toMatchObject({
      title: "2 claims paid",
      body: "€68.10 in total",
    });
  });
});
