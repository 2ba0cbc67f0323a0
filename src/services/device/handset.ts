/** The phone's own apps and screen. A failure is a `DeviceFault`. */
export interface Handset {
  /** Takes a number as the office typed it, with any spaces or brackets. */
  call(phone: string): Promise<void>;
  composeText(phone: string, body?: string): Promise<void>;
  openAppSettings(): Promise<void>;
  keepAwake(awake: boolean): void;
}
