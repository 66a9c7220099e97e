/** Moves a time from the phone's clock to the server's, keeping it between 1970 and now. */
export function correctTime(madeAt: string, sentAt: string, receivedAt: Date): string {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(madeAt));
  return new Date(Math.max(0, receivedAt.getTime() - ageMs)).toISOString();
}
