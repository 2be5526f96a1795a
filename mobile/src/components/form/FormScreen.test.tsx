import { useMutation, useQuery } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { z } from "zod";

import { buildErrorResponse, getRequests, mockApi, renderScreen, setOnline } from "../../../test";
import { enterText, pressButton } from "../../../test/controls";
import { type Schemas, api, unwrap } from "../../core/api/client";
import { TextField } from "../../ui/TextField";
import { QueryView } from "../QueryView";
import { FormField, FormScreen, useZodForm } from ".";

const VESSEL = { name: "Loreley", registrationNo: "02334517", updatedAt: "version-1" };
const params = { path: { id: "vessel-1" } };
const schema = z.object({
  name: z.string().min(1).max(20),
  registrationNo: z.string(),
  updatedAt: z.string(),
});

function VesselForm({ vessel }: { vessel: Schemas["Vessel"] }) {
  const form = useZodForm(schema, vessel);
  const { mutateAsync } = useMutation({
    mutationFn: (body: z.infer<typeof schema>) => api.PATCH("/api/vessels/{id}", { params, body }),
    meta: { invalidates: ["vessels"] },
  });
  return (
    <FormScreen form={form} title="Edit vessel" latestValues={vessel} onSubmit={mutateAsync}>
      <FormField form={form} name="name">
        {(field) => <TextField label="Name" {...field} />}
      </FormField>
      <FormField form={form} name="registrationNo">
        {(field) => <TextField label="ENI" {...field} />}
      </FormField>
    </FormScreen>
  );
}

function EditVessel() {
  const query = useQuery({
    queryKey: ["vessels"],
    queryFn: () => unwrap(api.GET("/api/vessels/{id}", { params })),
  });
  return <QueryView query={query}>{(vessel) => <VesselForm vessel={vessel} />}</QueryView>;
}

beforeEach(async () => {
  mockApi({ "GET /vessels/:id": VESSEL, "PATCH /vessels/:id": VESSEL });
  await renderScreen(<EditVessel />);
  await enterText("Name", "Rijnstroom");
});

it("saves once on a double tap, and goes back without asking", async () => {
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  expect(getRequests("PATCH /vessels/:id").map(({ body }) => body)).toEqual([
    { ...VESSEL, name: "Rijnstroom" },
  ]);
});

it.each([
  ["", "Fill in this field."],
  ["x".repeat(21), "Use at most 20 characters."],
])("explains the invalid value %j", async (name, message) => {
  await enterText("Name", name);

  await pressButton("Save");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("places a server error at its field and keeps the input", async () => {
  mockApi({
    "PATCH /vessels/:id": buildErrorResponse(400, { code: "max_length", attr: "registrationNo" }),
  });

  await pressButton("Save");

  expect(await screen.findByText("This text is too long.")).toBeOnTheScreen();
  expect(screen.getByLabelText("ENI")).toHaveProp("aria-invalid", true);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rijnstroom");
});

it("places the 404 of a related record at its field", async () => {
  mockApi({
    "PATCH /vessels/:id": buildErrorResponse(404, {
      code: "does_not_exist",
      attr: "registrationNo",
    }),
  });

  await pressButton("Save");

  expect(await screen.findByText(/This choice no longer exists/)).toBeOnTheScreen();
  expect(screen.getByLabelText("ENI")).toHaveProp("aria-invalid", true);
});

it("says You are offline without sending", async () => {
  await setOnline(false);

  await pressButton("Save");

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  expect(getRequests("PATCH /vessels/:id")).toEqual([]);
});

it("keeps the input when the user declines to discard it", async () => {
  await pressButton("Back");

  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rijnstroom");
});

it("goes back when the user confirms discarding", async () => {
  await pressButton("Back");

  await pressButton("Discard");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

describe("after a stale edit", () => {
  const newerVessel = { name: "Maas", registrationNo: "09999999", updatedAt: "version-2" };

  beforeEach(async () => {
    mockApi({
      "GET /vessels/:id": newerVessel,
      "PATCH /vessels/:id": buildErrorResponse(409, { code: "stale_edit" }),
    });
    await pressButton("Save");
    await screen.findByText("Someone else changed this");
  });

  it("shows the newer record", async () => {
    expect(await screen.findByDisplayValue("Maas")).toBeOnTheScreen();
  });

  it("applies the user's own changes to the newer record on request", async () => {
    await screen.findByDisplayValue("Maas");
    mockApi({ "PATCH /vessels/:id": newerVessel });

    await pressButton(/Use mine/);
    await pressButton("Save");

    await screen.findByText("Previous screen");
    expect(getRequests("PATCH /vessels/:id")[1]?.body).toEqual({
      ...newerVessel,
      name: "Rijnstroom",
    });
  });
});
