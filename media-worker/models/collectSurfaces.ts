import {
  Color,
  DoubleSide,
  Group,
  InstancedMesh,
  Matrix4,
  Mesh,
  MeshLambertMaterial,
  type BufferGeometry,
  type Material,
  type MeshStandardMaterial,
  type Object3D,
} from 'three';

import { assertTriangleCount } from '@/core/models/modelFiles';

/** Lightens every color, so that a black surface still shows its form, and the ink drawn over it. */
const WHITE_FRACTION = 0.15;
const WHITE = new Color('white');

export function getCornerCount({ index, attributes }: BufferGeometry): number {
  return index?.count ?? attributes.position?.count ?? 0;
}

function getInstanceCount(mesh: Mesh): number {
  return mesh instanceof InstancedMesh ? mesh.count : 1;
}

function getWorldMatrices(mesh: Mesh): Matrix4[] {
  if (!(mesh instanceof InstancedMesh)) return [mesh.matrixWorld];
  return Array.from({ length: mesh.count }, (_, index) =>
    new Matrix4().fromArray(mesh.instanceMatrix.array, index * 16).premultiply(mesh.matrixWorld),
  );
}

/** Exporters' normals and face directions are unreliable, so shading depends on neither. */
function createMatteMaterial(source: Material): Material {
  const { color, map, emissive, emissiveMap } = source as Partial<MeshStandardMaterial>;
  return new MeshLambertMaterial({
    color: color?.clone().lerp(WHITE, WHITE_FRACTION) ?? WHITE,
    // A texture in another file has no image.
    map: map?.image ? map : null,
    emissive: emissive ?? 'black',
    emissiveMap: emissiveMap?.image ? emissiveMap : null,
    vertexColors: source.vertexColors,
    transparent: source.transparent,
    opacity: source.opacity,
    alphaTest: source.alphaTest,
    flatShading: true,
    side: DoubleSide,
  });
}

/** Returns the meshes of `root` as siblings, without its lines, lights and cameras. */
export function collectSurfaces(root: Object3D): { surfaces: Group; triangleCount: number } {
  const meshes: Mesh[] = [];
  root.updateMatrixWorld(true);
  root.traverse((object) => object instanceof Mesh && meshes.push(object));
  const triangleCount = meshes.reduce(
    (sum, mesh) => sum + Math.floor(getCornerCount(mesh.geometry) / 3) * getInstanceCount(mesh),
    0,
  );
  assertTriangleCount(triangleCount);

  const sources = new Set(meshes.flatMap(({ material }) => material));
  const materials = new Map([...sources].map((source) => [source, createMatteMaterial(source)]));
  const getMaterial = (source: Material): Material => materials.get(source) ?? source;
  const surfaces = new Group();
  for (const mesh of meshes.filter(({ geometry }) => getCornerCount(geometry) > 0)) {
    const { geometry, material: source } = mesh;
    const material = Array.isArray(source) ? source.map(getMaterial) : getMaterial(source);
    geometry.morphAttributes = {};
    for (const matrix of getWorldMatrices(mesh)) {
      const surface = new Mesh(geometry, material);
      surface.matrixAutoUpdate = false;
      surface.matrix.copy(matrix);
      surfaces.add(surface);
    }
  }
  return { surfaces, triangleCount };
}
