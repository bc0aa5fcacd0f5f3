import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/schemas';
import { createProfile } from '@/testing/fixtures';

import { API_URL } from './urls';

const TEST_CODE = '000000';

export async function callApi(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export interface AccountOptions {
  /** An existing account, such as a seeded one. By default a new account is made. */
  email?: string;
  profile?: Partial<Schemas['Profile']>;
  tier?: 'pro' | 'lifetime';
}

/** A user on the dev server, for setting up and checking a flow through the API. */
export class TestAccount {
  private constructor(
    readonly email: string,
    readonly session: Schemas['Session'],
  ) {}

  static async create({ email, profile, tier }: AccountOptions = {}) {
    const address = email ?? `${randomUUID()}@runup.test`;
    await callApi('POST', '/auth/code', { email: address });
    const account = new TestAccount(
      address,
      await callApi('POST', '/auth/verify', { email: address, code: TEST_CODE }),
    );
    if (!email) await account.saveRecords('profile', { me: createProfile(profile) });
    if (tier) await account.call('POST', '/dev/entitlement', { tier });
    return account;
  }

  call(method: string, path: string, body?: unknown) {
    return callApi(method, path, body, this.session.token);
  }

  async saveRecords(collection: string, fieldsById: Record<string, object>) {
    const edits = Object.entries(fieldsById).map(([id, fields]) => ({
      editId: randomUUID(),
      collection,
      id,
      fields,
      baseSequence: 0,
    }));
    await this.uploadItems('/records', 'edits', edits);
  }

  async saveAttempts(attempts: Schemas['Attempt'][]) {
    await this.uploadItems('/attempts', 'attempts', attempts);
  }

  /** The first sync page, which holds all of a small account. */
  readChanges(): Promise<Schemas['SyncPage']> {
    return this.call('GET', '/sync');
  }

  private async uploadItems(path: string, field: string, items: object[]) {
    for (let offset = 0; offset < items.length; offset += 100) {
      const { results } = await this.call('POST', path, {
        [field]: items.slice(offset, offset + 100),
      });
      const rejection = results.find((result) => result.status !== 'accepted');
      if (rejection) throw new Error(`POST ${path}: ${rejection.message}`);
    }
  }
}
