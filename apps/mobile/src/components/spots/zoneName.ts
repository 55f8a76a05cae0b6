/** "America/Los_Angeles" becomes "America/Los Angeles". */
export function formatZoneName(zone: string): string {
  return zone.replace(/_/g, ' ');
}
