import type { Schemas } from '@/api/schemas';
import { groupBy } from '@/utils/group-by';
import { hashText } from '@/utils/hash-text';

import type { AccountStorage } from './account-storage';

export type SyncedRecord = Schemas['SyncedRecord'];
export type RecordsById = ReadonlyMap<string, SyncedRecord>;

const INDEX_KEY = 'records';
/** 10,000 log entries come to about 100 KB a shard. Android cannot read a row over 2 MB. */
const SHARD_COUNT = 64;

/** The shard numbers in use, by collection. */
type ShardIndex = Record<string, number[]>;

const getShardNumber = (record: SyncedRecord): number => hashText(record.id) % SHARD_COUNT;
const getShardKey = (collection: string, shardNumber: number): string =>
  `records:${collection}:${shardNumber}`;

/** Records as the server last sent them, loaded by collection. Calls must not overlap. */
export class ConfirmedRecords {
  private shardIndex: ShardIndex = {};
  private readonly cache = new Map<string, RecordsById>();

  constructor(private readonly storage: AccountStorage) {}

  async loadIndex(): Promise<void> {
    this.shardIndex = (await this.storage.read<ShardIndex>(INDEX_KEY)) ?? {};
  }

  listCollections(): string[] {
    return Object.keys(this.shardIndex);
  }

  getCached(collection: string): RecordsById | undefined {
    return this.cache.get(collection);
  }

  async load(collection: string): Promise<RecordsById> {
    const cachedRecords = this.cache.get(collection);
    if (cachedRecords) return cachedRecords;

    const shardKeys = (this.shardIndex[collection] ?? []).map((number) =>
      getShardKey(collection, number),
    );
    const shards = await this.storage.readMany<SyncedRecord[]>(shardKeys);
    const records = new Map(
      shards.flatMap((shard) => shard ?? []).map((record) => [record.id, record]),
    );
    this.cache.set(collection, records);
    return records;
  }

  async put(collection: string, changedRecords: SyncedRecord[]): Promise<void> {
    const records = new Map(await this.load(collection));
    for (const record of changedRecords) records.set(record.id, record);
    await this.writeShards(collection, records, new Set(changedRecords.map(getShardNumber)));
  }

  async replace(collection: string, newRecords: SyncedRecord[]): Promise<void> {
    const shardNumbers = [
      ...(this.shardIndex[collection] ?? []),
      ...newRecords.map(getShardNumber),
    ];
    const records = new Map(newRecords.map((record) => [record.id, record]));
    await this.writeShards(collection, records, new Set(shardNumbers));
  }

  private async writeShards(
    collection: string,
    records: RecordsById,
    shardNumbers: Set<number>,
  ): Promise<void> {
    const shards = groupBy(records.values(), getShardNumber);
    const shardIndex = { ...this.shardIndex, [collection]: [...shards.keys()] };
    const shardEntries = [...shardNumbers].map((number): [string, unknown] => [
      getShardKey(collection, number),
      shards.get(number) ?? [],
    ]);
    await this.storage.write([...shardEntries, [INDEX_KEY, shardIndex]]);
    this.shardIndex = shardIndex;
    this.cache.set(collection, records);
  }
}
