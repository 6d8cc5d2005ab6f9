export interface Files {
  clear: () => Promise<void>;
}
