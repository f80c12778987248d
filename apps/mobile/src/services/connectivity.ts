export interface Connectivity {
  isOffline: () => Promise<boolean>;
}
