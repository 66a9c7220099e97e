export interface ThrottleTables {
  counters: { key: string; userId: string | null; count: number; expiresAt: Date };
}
