/** Returns the key by which names are unique ignoring case. Unlike a search key, it keeps accents. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
