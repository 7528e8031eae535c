/** Key-value storage for state that belongs to this phone. It is outside the data directory and outside backups. */
export interface DeviceStateStore {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}
