import type { ComponentType, Ref } from 'react';
import type { FileType } from '@arriero/core/files';
import type { Fix } from '@arriero/core/location/fix';
import type { PhoneSystem } from '@arriero/core/navigation/directions';
import type { Recognition } from '@arriero/core/scan/recognition';

/** Everything that differs between a phone and a browser. An entry point hands it to `App`. */
export interface Device {
  /** Decides which maps app is the phone's own. */
  system: PhoneSystem;
  secrets: Secrets;
  files: Files;
  printer: Printer;
  sharing: Sharing;
  location: Locator;
  links: Links;
  display: Display;
  haptics: Haptics;
  background: Background;
  recognizer: Recognizer;
  views: NativeViews;
}

/** Keys match `[\w.-]+`. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Paths are relative to the app's documents folder, which an iOS update may move. */
export interface Files {
  /** Creates missing folders. The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  exists(path: string): Promise<boolean>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Reads what the camera, the picker or the image manipulator left at `uri`. */
  readUri(uri: string): Promise<Uint8Array>;
  /** An address that an image or the PDF view can show now. Never store it. */
  uriOf(path: string, type: FileType): Promise<string>;
  /** The file as this platform's `FormData` takes it. */
  uploadPart(path: string, type: FileType): Promise<Blob>;
}

export interface Printer {
  /** An A4 PDF. Images must be inline. */
  toPdf(html: string): Promise<Uint8Array>;
}

export interface Sharing {
  sharePdf(path: string, fileName: string): Promise<void>;
}

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt, for foreground use only. */
  requestAccess(): Promise<LocationAccess>;
  /** Resolves to the function that stops the watcher. */
  watch(onFix: (fix: Fix) => void, onError: () => void): Promise<() => void>;
}

export interface Links {
  /** Rejects when no app can open the address. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Display {
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface Haptics {
  tick(): void;
}

/** Lets the system wake the app to send the outbox. */
export interface Background {
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

export interface Recognizer {
  recognize(imageUri: string): Promise<Recognition>;
}

export interface Drawing {
  png: Uint8Array;
  /** The points of each stroke, in the canvas's own units. */
  strokes: { x: number; y: number }[][];
}

export interface SignatureCanvasHandle {
  clear(): void;
  /** Null while nothing is drawn. The drawing stays on the canvas. */
  read(): Promise<Drawing | null>;
}

export interface SignatureCanvasProps {
  ref: Ref<SignatureCanvasHandle>;
  penColor: string;
  onStroke: () => void;
}

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  title: string;
  caption: string;
}

export interface MapProps {
  /** The view fits them all. */
  pins: MapPin[];
  onOpen: (pinId: string) => void;
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

/** Open for as long as it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  latest?: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
}

/** The canvas, the map and the PDF view fill their parent. */
export interface NativeViews {
  SignatureCanvas: ComponentType<SignatureCanvasProps>;
  /** Null on an Android build with no map key. */
  Map: ComponentType<MapProps> | null;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
