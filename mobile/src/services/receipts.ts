import { defineRefusals } from '@hourwell/domain/refusal';
import type { ComponentType, Ref } from 'react';

export const photoRefusal = defineRefusals('receipts', ['photo-lost', 'photo-failed', 'crop-not-allowed']);

export interface PhotoSize {
  width: number;
  height: number;
}

/** The same shape, scaled down if an edge is too long. */
export function sizeWithin({ width, height }: PhotoSize, longestEdge: number): PhotoSize {
  const scale = Math.min(1, longestEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

export interface CropLabels {
  title: string;
  done: string;
  cancel: string;
}

/** Upright pixels in memory. None of a file's metadata, such as its position, comes with them. */
export interface Photo extends PhotoSize {
  /** A JPEG in base64. `quality` runs from 0 to 100. */
  toJpeg(size: PhotoSize, quality: number): Promise<string>;
  /** A quarter turn clockwise. */
  rotate(): Promise<Photo>;
  /** Lets the person crop it. Null when they cancel. */
  crop(labels: CropLabels): Promise<Photo | null>;
}

export interface Shutter {
  takePhoto(): Promise<Photo>;
}

/** Why a working camera cannot take a photo. It is interrupted while the system gives it to another app. */
export type CameraWait = 'starting' | 'interrupted';

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  active: boolean;
  torch: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  /** The shutter must not be used until the next `onReady`. */
  onWaiting(reason: CameraWait): void;
  onError(): void;
}

export type CameraPermission = 'granted' | 'unasked' | 'denied';

export interface ReceiptServices {
  camera: {
    permission(): CameraPermission;
    requestPermission(): Promise<boolean>;
    openSettings(): void;
    /** Fills its parent with what the back camera sees. */
    Viewfinder: ComponentType<ViewfinderProps>;
  };
  /** Lets the person choose from the gallery. Each photo is loaded when asked for, since they are large. */
  pickPhotos(limit: number): Promise<(() => Promise<Photo>)[]>;
}
