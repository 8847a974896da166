import type { ComponentType, Ref } from 'react';

export interface CapturedPhoto {
  readonly uri: string;
  /** The 35 mm equivalent, or null when the camera does not report it. */
  readonly focalLengthMm: number | null;
  /** Whether the photo is a quarter turn from the interface, as while rotation is locked. */
  readonly isSideways: boolean;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<CapturedPhoto>;
}

export interface ViewfinderProps {
  readonly ref: Ref<ViewfinderHandle>;
  /** A photo can be taken from then on. */
  readonly onReady: () => void;
  readonly onError: () => void;
}

export interface Camera {
  /** Fills its parent with the back camera's 4:3 image, cropped. The camera runs while it is mounted. */
  readonly Viewfinder: ComponentType<ViewfinderProps>;
}
