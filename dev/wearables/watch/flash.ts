/** File contents by name. */
export type Flash = Record<string, string>;

// The firmware tells files that can be appended to by a last character in their name.
const APPENDABLE = '\x01';

function openFile(flash: Flash, name: string): object {
  const key = name + APPENDABLE;
  let offset = 0;
  const read = (length: number): string | undefined =>
    flash[key]?.slice(offset, (offset += length)) || undefined;
  return {
    read,
    readLine: () => read(Math.max(0, (flash[key]?.indexOf('\n', offset) ?? -1) + 1 - offset)),
    write: (text: string) => void (flash[key] = (flash[key] ?? '') + text),
    getLength: () => flash[key]?.length ?? 0,
    erase: () => delete flash[key],
  };
}

/** Espruino's Storage module. */
export const storageModule = (flash: Flash): object => ({
  open: (name: string) => openFile(flash, name),
  list: (pattern: RegExp) =>
    Object.keys(flash).flatMap((key) =>
      key.endsWith(APPENDABLE) && pattern.test(key) ? key.slice(0, -1) : [],
    ),
  write: (name: string, content: string) => Boolean((flash[name] = content)),
  writeJSON: (name: string, value: object) => Boolean((flash[name] = JSON.stringify(value))),
  readJSON: (name: string): unknown => flash[name] && JSON.parse(flash[name]),
  erase: (name: string) => delete flash[name],
});
