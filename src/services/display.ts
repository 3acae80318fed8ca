export interface Display {
  /** Disables the screen timeout until the returned function is called. */
  keepAwake(): () => void;
}
