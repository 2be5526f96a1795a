/** Creates the companies and people that a test starts from. */
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import { BACKEND_DIRECTORY, PYTHON_PATH } from "../../scripts/environment";
import { type ApiClient, createApiClient, requestToken } from "./api";
import { SERVER_ENVIRONMENT } from "./environment";

export interface TestUser {
  id: string;
  name: string;
  email: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

export async function runManagementCommand(...commandArguments: string[]): Promise<void> {
  await promisify(execFile)(PYTHON_PATH, ["manage.py", ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function connectUser(email: string): Promise<TestUser> {
  const api = createApiClient(await requestToken(email));
  const { data } = await api.GET("/api/me");
  return { id: data.id, name: data.name, email, api };
}

/** Creates an empty company with the operator's command, and returns its office user. */
export async function createCompany(): Promise<TestUser> {
  const email = createEmailAddress();
  await runManagementCommand(
    "create_company",
    "--name=Test Shipping",
    `--office-email=${email}`,
    "--office-name=Olga Office",
    "--language=en",
  );
  return connectUser(email);
}

export async function createUser(office: TestUser, fields): Promise<TestUser> {
  const email = createEmailAddress();
  await office.api.POST("/api/users", {
    body: { email, role: "crew", language: "en", ...fields },
  });
  return connectUser(email);
}

export async function createVessel(office: TestUser, fields = {}) {
  const { data } = await office.api.POST("/api/vessels", {
    body: { name: "Test Barge", registrationNo: "02334517", minCrew: 3, ...fields },
  });
  return data;
}
