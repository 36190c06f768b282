export interface Haptics {
  signalSave(): void;
  signalSelection(): void;
}
