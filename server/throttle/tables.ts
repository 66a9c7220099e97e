export interface ThrottleTables {
  counters: { key: string; count: number; expiresAt: Date };
}
