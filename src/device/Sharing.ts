export interface Sharing {
  /** Opens the system's share sheet for a file on the phone. Dismissing it is no failure. */
  share(file: { uri: string; mime: string; title: string }): Promise<void>;
}
