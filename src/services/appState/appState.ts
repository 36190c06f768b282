export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}
