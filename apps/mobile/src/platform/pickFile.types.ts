export interface PickedFile {
  name: string;
  /** In bytes; 0 when the system does not say. */
  size: number;
  read(): Promise<Uint8Array>;
}
