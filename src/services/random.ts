/** A cryptographically secure random source. */
export interface Random {
  getBytes(byteCount: number): Uint8Array;
}
