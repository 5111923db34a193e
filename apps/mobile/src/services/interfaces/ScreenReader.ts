export interface ScreenReader {
  isEnabled: () => Promise<boolean>;
  announceMessage: (message: string) => void;
}
