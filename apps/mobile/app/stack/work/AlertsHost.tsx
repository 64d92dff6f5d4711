/** Mounted once, beside the navigator, while an organization is open. */
export function AlertsHost() {
  return null;
}
