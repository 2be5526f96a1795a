import { createUser } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { receiveSignInCode } from "../support/mail";
import { COMPUTER } from "../support/browser";
import { signIn } from "../support/session";

test("an unknown address is told that it has no access", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("E-mail address").fill("nobody@example.com");

  await page.keyboard.press("Enter");

  await expect(page.getByText("Your company has not given this address access.")).toBeVisible();
});

test("an unreachable server shows No connection", async ({ page }) => {
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/");
  await page.getByLabel("E-mail address").fill("eva@example.com");

  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByText("No connection")).toBeVisible();
});

test("a pasted code signs in after a wrong one, at the URL that was opened", async ({
  page,
  office,
}) => {
  await page.goto("/notifications");
  await page.getByLabel("E-mail address").fill(` ${office.email.toUpperCase()} `);
  const code = await receiveSignInCode(office.email, () =>
    page.getByRole("button", { name: "Send code" }).click(),
  );
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code is not correct")).toBeVisible();

  await page.getByLabel("Sign-in code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole("heading", { name: "Notifications", exact: true })).toBeVisible();
});

test("a deactivated person is signed out at once", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Andrei Popescu" });
  await signIn(page, crew.email);

  await office.api.PATCH("/api/users/{id}", {
    params: { path: { id: crew.id } },
    body: { active: false },
  });

  await expect(page.getByText("You were signed out.")).toBeVisible();
});

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("signing out leaves no company data in the browser", async ({ page, office }) => {
    await signIn(page, office.email);

    await page.getByRole("navigation").getByRole("button", { name: "Sign out" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

    await expect(page.getByLabel("E-mail address")).toBeVisible();
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  });
});
