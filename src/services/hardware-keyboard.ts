export interface HardwareKeyboard {
  isConnected(): boolean;
  /** Returns the function that removes `listener`. */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}
