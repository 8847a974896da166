export type ModelFormat = 'glb' | 'gltf' | 'obj' | 'stl' | 'dae';

export type UpAxis = 'y' | 'z';

export type Projection = 'perspective' | 'plan' | 'elevation';

export type ModelStyle = 'shaded' | 'lines';

/** What a file's coordinates mean. */
export interface ModelUnits {
  readonly metersPerUnit: number;
  readonly upAxis: UpAxis;
}

/**
 * Lengths are in model space, where z points up and the bounding box is centered on the origin
 * with a diagonal of 1.
 */
export interface OrbitPose {
  readonly projection: Projection;
  readonly target: readonly [x: number, y: number, z: number];
  /** 0 looks along +y. The camera moves counterclockwise, as seen from above. */
  readonly azimuthRadians: number;
  /** Above the horizon. */
  readonly pitchRadians: number;
  /** The length that the image's shorter side shows at `target`. */
  readonly span: number;
}

export interface ModelView extends ModelUnits {
  readonly cameraPose: OrbitPose;
  readonly style: ModelStyle;
  /** The part of the model that the section cut keeps, in 0..1. 1 cuts nothing. */
  readonly sectionFraction: number;
}

/** What reopens a frozen view. */
export interface SavedModel {
  /** The model file. */
  readonly assetId: string;
  readonly format: ModelFormat;
  readonly view: ModelView;
}

export type ModelSource =
  | { readonly file: { uri: string; name: string; byteCount: number | null } }
  | { readonly saved: SavedModel; readonly name: string };
