import { expect } from "@playwright/test";
import createClient from "openapi-fetch";

import type { paths } from "../../mobile/src/core/api/schema";
import { BASE_URL } from "./environment";
import { receiveSignInCode } from "./mail";

export type ApiClient = ReturnType<typeof createClient<paths>>;

/** Returns a client that fails the test on any status other than 2xx. */
export function createApiClient(token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: BASE_URL,
    headers: token ? { Authorization: `Token ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      const description = `${request.method} ${request.url}: ${await response.clone().text()}`;
      expect(response.ok, description).toBe(true);
    },
  });
  return client;
}

export async function requestToken(email: string): Promise<string> {
  const client = createApiClient();
  const code = await receiveSignInCode(email, () =>
    client.POST("/api/auth/request-code", { body: { email } }),
  );
  const { data } = await client.POST("/api/auth/verify", { body: { email, code } });
  return data.token;
}
