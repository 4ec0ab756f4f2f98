import { Client, type QueryResultRow } from 'pg';
import type { components } from '../../src/services/api/schema.generated';
import { getServerAddresses } from './serverLauncher';

export type Schemas = components['schemas'];

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string | null;
  receivedAt: string;
}

/**
 * Sends a request such as `GET /me` to the test server, as `caller` unless that is null.
 * Resolves with the JSON body, and rejects with the body in the message on any status but 2xx.
 */
export async function callApi<Result>(
  caller: { token: string } | null,
  requestLine: string,
  body?: object,
): Promise<Result> {
  const { apiUrl } = await getServerAddresses();
  const [method, path] = requestLine.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${requestLine} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Result);
}

/** Runs one SQL statement on the test server's database and resolves with its rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client((await getServerAddresses()).databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Resolves with the e-mails sent to `email`, newest first. */
export async function getInboxMessages(email: string): Promise<InboxMessage[]> {
  const { inboxUrl } = await getServerAddresses();
  const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(email)}`);
  const { messages } = (await response.json()) as { messages: InboxMessage[] };
  return messages;
}

/** Resolves with the newest sign-in code for `email`. Call it after the request has finished. */
export async function getLatestCode(email: string): Promise<string> {
  const code = (await getInboxMessages(email)).find((message) => message.code)?.code;
  if (!code) throw new Error(`The inbox holds no sign-in code for ${email}.`);
  return code;
}
