import type { ComponentType } from 'react';
import type { Camera, SignaturePadProps } from './capture';
import type { PdfViewProps, ShareSheet } from './documents';
import type { Handset } from './handset';
import type { JobMapProps, Locator } from './location';
import type { Connectivity, CrashReports, PushService } from './signals';
import type { FileStore, Keychain, KeyValueStore } from './storage';

export type * from './capture';
export type * from './documents';
export * from './fault';
export type * from './handset';
export type * from './location';
export type * from './signals';
export type * from './storage';

/** All that the app needs of the phone. An entry point builds it and hands it in. */
export interface Device {
  keychain: Keychain;
  keyValues: KeyValueStore;
  files: FileStore;
  connectivity: Connectivity;
  locator: Locator;
  camera: Camera;
  handset: Handset;
  shareSheet: ShareSheet;
  crashReports: CrashReports;
  /** Absent unless the entry point has a push provider. */
  push?: PushService;
  /** Absent in a build with no maps key. */
  JobMap?: ComponentType<JobMapProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfView: ComponentType<PdfViewProps>;
}
