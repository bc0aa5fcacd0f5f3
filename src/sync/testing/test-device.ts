import { createApiClient, readData } from '@/api/client';
import type { Session } from '@/api/session';
import { createInMemoryStorage } from '@/testing/in-memory-storage';

import { type Account, openAccount } from '../open-account';

type NetworkState = 'online' | 'offline' | 'dropsUploadResponses';

/** A phone's storage and network around one open account. */
export class TestDevice {
  account: Account;
  network: NetworkState = 'online';
  /** Writes that succeed before storage reports that it is full. */
  remainingWriteCount = Infinity;
  private session: Session;

  constructor(
    private readonly apiUrl: string,
    readonly storedValues = new Map<string, string>(),
  ) {}

  async signIn(email: string) {
    const api = createApiClient({ apiUrl: this.apiUrl, fetch });
    this.session = await readData(api.POST('/auth/verify', { body: { email, code: '000000' } }));
    await this.launch();
    return this;
  }

  /** Opens the account from storage alone, as after a kill. */
  async launch() {
    const storage = createInMemoryStorage(this.storedValues);
    this.account = await openAccount({
      userId: this.session.userId,
      api: createApiClient(
        { apiUrl: this.apiUrl, fetch: this.sendRequest },
        { getToken: () => this.session.token, onUnauthorized: jest.fn() },
      ),
      storage: {
        ...storage,
        setMany: (entries) =>
          this.remainingWriteCount-- > 0
            ? storage.setMany(entries)
            : Promise.reject(new Error('Storage is full')),
      },
      reportError: jest.fn(),
    });
  }

  sync() {
    return this.account.sync.run();
  }

  save(collection: string, id: string, fields: object) {
    return this.account.records.saveMany(collection, [{ id, fields }]);
  }

  async readRows(collection: string) {
    await this.account.records.load(collection);
    return Object.fromEntries(this.account.records.store.getState()[collection].rowsById);
  }

  async readAttemptIds() {
    const { attempts } = await this.account.history.readFrom();
    return attempts.map((attempt) => attempt.id).sort();
  }

  private readonly sendRequest = async (request: Request) => {
    if (this.network === 'offline') throw new TypeError('Network request failed');
    const response = await fetch(request);
    if (this.network === 'dropsUploadResponses' && request.method === 'POST')
      throw new TypeError('Network request failed');
    return response;
  };
}
