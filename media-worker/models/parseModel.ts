import { LoadingManager, Mesh, type Object3D } from 'three';
import dracoWasm from 'three/addons/libs/draco/gltf/draco_decoder.wasm';
import dracoScript from 'three/addons/libs/draco/gltf/draco_wasm_wrapper.js' with { type: 'text' };
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js';
import { ColladaLoader } from 'three/addons/loaders/ColladaLoader.js';
import { DRACOLoader } from 'three/addons/loaders/DRACOLoader.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { OBJLoader } from 'three/addons/loaders/OBJLoader.js';
import { STLLoader } from 'three/addons/loaders/STLLoader.js';

import type { ModelFormat, ModelUnits } from '@/types/models';
import { UserFacingError } from '@/utils/UserFacingError';

const EMBEDDED_URL_PATTERN = /^(data|blob):/i;
const EMPTY_URL = 'data:,';
/** The first match is in the document's own <asset>. */
const UP_AXIS_PATTERN = /<up_axis>\s*(\w+)/;

interface ParsedModel {
  /** In the file's own units and axes, except that X up is turned to Y up. */
  readonly root: Object3D;
  readonly declaredUnits: ModelUnits | null;
}

type Parser = (buffer: ArrayBuffer, manager: LoadingManager) => Promise<ParsedModel>;

const DRACO_PATHS = {
  js: URL.createObjectURL(new Blob([dracoScript])),
  wasm: URL.createObjectURL(new Blob([dracoWasm])),
};

const parseGltf: Parser = async (buffer, manager) => {
  const dracoLoader = new DRACOLoader().setDecoderPath(DRACO_PATHS).setWorkerLimit(1);
  const loader = new GLTFLoader(manager).setDRACOLoader(dracoLoader);
  try {
    const { scene } = await loader.setMeshoptDecoder(MeshoptDecoder).parseAsync(buffer, '');
    return { root: scene, declaredUnits: { metersPerUnit: 1, upAxis: 'y' } };
  } finally {
    dracoLoader.dispose();
  }
};

const parseCollada: Parser = async (buffer, manager) => {
  const text = new TextDecoder().decode(buffer);
  const root = new ColladaLoader(manager).parse(text, '')?.scene;
  if (!root) throw new SyntaxError('The buffer is not a COLLADA document');
  // The loader expresses the file's unit as the scale of the root, and ignores X_UP.
  const fileAxis = UP_AXIS_PATTERN.exec(text)?.[1];
  const upAxis = fileAxis === 'Z_UP' ? 'z' : 'y';
  const declaredUnits: ModelUnits = { metersPerUnit: root.scale.x, upAxis };
  root.rotation.set(0, 0, fileAxis === 'X_UP' ? Math.PI / 2 : 0);
  root.scale.setScalar(1);
  return { root, declaredUnits };
};

const parseObj: Parser = async (buffer) => {
  // The loader does not end a line at a carriage return alone.
  const text = new TextDecoder().decode(buffer).replace(/\r\n?/g, '\n');
  return { root: new OBJLoader().parse(text), declaredUnits: null };
};

const PARSERS: Readonly<Record<ModelFormat, Parser>> = {
  glb: parseGltf,
  gltf: parseGltf,
  dae: parseCollada,
  obj: parseObj,
  stl: async (buffer) => ({ root: new Mesh(new STLLoader().parse(buffer)), declaredUnits: null }),
};

/** Every reference to another file or URL reads as empty, and is never requested. */
export async function parseModel(buffer: ArrayBuffer, format: ModelFormat): Promise<ParsedModel> {
  let hasExternalReference = false;
  const manager = new LoadingManager().setURLModifier((url) => {
    if (EMBEDDED_URL_PATTERN.test(url)) return url;
    hasExternalReference = true;
    return EMPTY_URL;
  });
  try {
    return await PARSERS[format](buffer, manager);
  } catch (cause) {
    const message = hasExternalReference
      ? "This model keeps its geometry in another file, which Plumbleaf doesn't open. Export it as a single GLB file."
      : `This ${format.toUpperCase()} file is damaged, or uses a feature that Plumbleaf can't read. Export it again as GLB.`;
    throw new UserFacingError(message, { cause });
  }
}
