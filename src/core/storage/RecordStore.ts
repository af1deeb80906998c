import { Observable } from '../Observable';
import {
  decodeRecord,
  EMPTY_RECORDS,
  encodeRecord,
  type RecordName,
  type Records,
} from './records';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type StorageProblem = 'unreadable' | 'damaged' | 'unsaved';

export type StoreState = { records: Records; isLoaded: boolean; problem: StorageProblem | null };

const NAMES = Object.keys(EMPTY_RECORDS) as RecordName[];
const keyOf = (name: RecordName): string => `tunnelwise.${name}`;

/** What the traveller has saved. A change shows at once, and is written in order behind it. */
export class RecordStore extends Observable<StoreState> {
  /** Resolves once every record has been read, or has failed to be. */
  readonly loaded: Promise<void>;
  /** For each record not yet read, the changes to replay on it once it has been. */
  private readonly unread = new Map<RecordName, ((records: Records) => Records)[]>(
    NAMES.map((name) => [name, []]),
  );
  private readonly unsaved = new Set<RecordName>();
  private work: Promise<void>;

  constructor(private readonly device: KeyValueStore) {
    super({ records: EMPTY_RECORDS, isLoaded: false, problem: null });
    this.work = this.loaded = Promise.all(NAMES.map((name) => this.read(name))).then(() =>
      this.set({ isLoaded: true }),
    );
  }

  dismissProblem = (): void => this.set({ problem: null });

  /** Resolves once the change is on the device, or its failure is in the state. */
  update<Name extends RecordName>(
    name: Name,
    change: (value: Records[Name]) => Records[Name],
  ): Promise<void> {
    const apply = (records: Records): Records => ({ ...records, [name]: change(records[name]) });
    this.unread.get(name)?.push(apply);
    this.unsaved.add(name);
    this.set({ records: apply(this.state.records) });
    return (this.work = this.work.then(() => this.save()));
  }

  private async read(name: RecordName): Promise<void> {
    try {
      const text = await this.device.getItem(keyOf(name));
      const { value, isWhole } = decodeRecord(name, text ?? encodeRecord(EMPTY_RECORDS[name]));
      if (text !== null && !isWhole) await this.setAside(name, text);
      const stored: Records = { ...this.state.records, [name]: value };
      const changes = this.unread.get(name)!;
      this.unread.delete(name);
      this.set({ records: changes.reduce((records, apply) => apply(records), stored) });
    } catch {
      this.set({ problem: 'unreadable' });
    }
  }

  /** Keeps a copy, since it may be the work of a later release, and reports it once. */
  private async setAside(name: RecordName, text: string): Promise<void> {
    const key = `${keyOf(name)}.damaged`;
    if ((await this.device.getItem(key)) === text) return;
    await this.device.setItem(key, text);
    this.set({ problem: 'damaged' });
  }

  /** Writes every unsaved record, those whose last write failed included. */
  private async save(): Promise<void> {
    for (const name of [...this.unsaved]) {
      if (this.unread.has(name)) await this.read(name);
      if (this.unread.has(name)) continue;
      this.unsaved.delete(name);
      try {
        await this.device.setItem(keyOf(name), encodeRecord(this.state.records[name]));
      } catch {
        this.unsaved.add(name);
        this.set({ problem: 'unsaved' });
      }
    }
  }
}
