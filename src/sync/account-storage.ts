import type { KeyValueStorage } from '@/services/storage';

/** A change to any stored shape needs a new version and a migration from the old one. */
const FORMAT_VERSION = 1;

/** JSON values under a key prefix that belongs to one account. */
export class AccountStorage {
  private readonly prefix: string;
  private isErased = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `runup:v${FORMAT_VERSION}:${userId}:`;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readMany<Value>([key]);
    return value;
  }

  async readMany<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const values = await this.storage.getMany(keys.map((key) => this.prefix + key));
    return values.map((value) => (value === null ? undefined : (JSON.parse(value) as Value)));
  }

  async write(entries: [key: string, value: unknown][]): Promise<void> {
    // A sync that was in flight during `erase` must not bring data back.
    if (this.isErased) return;
    await this.storage.setMany(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys.map((key) => this.prefix + key));
  }

  async erase(): Promise<void> {
    this.isErased = true;
    const keys = await this.storage.listKeys();
    await this.storage.removeMany(keys.filter((key) => key.startsWith(this.prefix)));
  }
}
