import type { Ref } from 'react';

/** A temporary JPEG, already encoded as `photoEncoding` says. */
export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** A failure is a `DeviceFault`. Backing out is not a failure. */
export interface Camera {
  /** Prompts if the system still will. The gallery needs no permission. */
  askPermission(): Promise<boolean>;
  take(): Promise<CapturedPhoto | null>;
  pickFromGallery(most: number): Promise<CapturedPhoto[]>;
}

export interface SignaturePadHandle {
  clear(): void;
  /** The signature as a base64 JPEG on white, or null if nothing is drawn. */
  read(): Promise<string | null>;
}

/** The pad fills its parent, which must not scroll. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  label: string;
  onStroke(): void;
}
