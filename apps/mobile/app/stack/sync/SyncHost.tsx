/** Mounted once, above the navigator, while an organization is open. */
export function SyncHost() {
  return null;
}
