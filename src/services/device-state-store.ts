/**
 * Key-value storage for state that belongs to this phone. It is outside the data directory and outside backups,
 * and on iOS it can outlive an uninstall. Keys contain only letters, digits, `.`, `-` and `_`.
 */
export interface DeviceStateStore {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}
