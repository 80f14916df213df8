export interface Network {
  /**
   * `hasInterface` is true on any network, including a LAN without internet access.
   * Returns the function that removes `listener`.
   */
  addInterfaceListener(listener: (hasInterface: boolean) => void): () => void;
}
