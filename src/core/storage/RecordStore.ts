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
export class RecordStore {
  private state: StoreState = { records: EMPTY_RECORDS, isLoaded: false, problem: null };
  private readonly listeners = new Set<() => void>();
  /** For each record not yet read, the changes to replay on it once it has been. */
  private readonly unread = new Map<RecordName, ((records: Records) => Records)[]>(
    NAMES.map((name) => [name, []]),
  );
  private readonly unsaved = new Set<RecordName>();
  private work: Promise<void>;

  constructor(private readonly device: KeyValueStore) {
    this.work = Promise.all(NAMES.map((name) => this.read(name))).then(() =>
      this.set({ isLoaded: true }),
    );
  }

  getState = (): StoreState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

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

  private set(changes: Partial<StoreState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private async read(name: RecordName): Promise<void> {
    try {
      const text = await this.device.getItem(keyOf(name));
      let value = text === null ? EMPTY_RECORDS[name] : decodeRecord(name, text);
      if (value === undefined) {
        // Kept, since it may be the work of a later release.
        await this.device.setItem(`${keyOf(name)}.damaged`, text!);
        value = EMPTY_RECORDS[name];
        this.set({ problem: 'damaged' });
      }
      const stored: Records = { ...this.state.records, [name]: value };
      const changes = this.unread.get(name)!;
      this.unread.delete(name);
      this.set({ records: changes.reduce((records, apply) => apply(records), stored) });
    } catch {
      this.set({ problem: 'unreadable' });
    }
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
