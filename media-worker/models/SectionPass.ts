import {
  BackSide,
  DecrementWrapStencilOp,
  FrontSide,
  IncrementWrapStencilOp,
  LessStencilFunc,
  MeshBasicMaterial,
  type Camera,
  type Plane,
  type Scene,
  type Side,
  type StencilOp,
  type WebGLRenderer,
} from 'three';
import { LineMaterial } from 'three/addons/lines/LineMaterial.js';
import { LineSegments2 } from 'three/addons/lines/LineSegments2.js';
import { LineSegmentsGeometry } from 'three/addons/lines/LineSegmentsGeometry.js';
import { FullScreenQuad } from 'three/addons/postprocessing/Pass.js';

import { COLORS } from '@/constants/theme';

import { getCutSegments } from './getCutSegments';

const FILL_COLOR = '#55565c';
/** The stencil value of a pixel behind which as many faces point away as toward the camera. */
const BALANCED_COUNT = 128;

function createCountingMaterial(side: Side, stencilZPass: StencilOp): MeshBasicMaterial {
  const hidden = { colorWrite: false, depthWrite: false, depthTest: false };
  return new MeshBasicMaterial({ ...hidden, side, stencilWrite: true, stencilZPass });
}

/** Fills the solids that a section cuts, and outlines every cut surface. */
export class SectionPass {
  private readonly countingMaterials = [
    createCountingMaterial(BackSide, IncrementWrapStencilOp),
    createCountingMaterial(FrontSide, DecrementWrapStencilOp),
  ];
  private readonly fill = new FullScreenQuad(
    new MeshBasicMaterial({
      color: FILL_COLOR,
      depthTest: false,
      stencilWrite: true,
      stencilFunc: LessStencilFunc,
      stencilRef: BALANCED_COUNT,
    }),
  );
  private readonly outline = new LineSegments2(
    undefined,
    new LineMaterial({ color: COLORS.ink, depthTest: false }),
  );
  private outlineKey = '';

  constructor(private readonly renderer: WebGLRenderer) {}

  /** The renderer must be clipping by `plane`, and stops doing so. */
  render(scene: Scene, camera: Camera, plane: Plane, lineWidthPx: number): void {
    const { renderer, outline } = this;
    const isFacingCut = plane.distanceToPoint(camera.position) < 0;
    if (isFacingCut) this.countFaces(scene, camera);
    renderer.clippingPlanes = [];
    if (!isFacingCut) return;
    this.fill.render(renderer);
    this.updateOutline(scene, plane);
    outline.material.linewidth = lineWidthPx;
    if (outline.visible) renderer.render(outline, camera);
  }

  /** A ray that starts inside a solid meets one more back face than front faces. */
  private countFaces(scene: Scene, camera: Camera): void {
    const { renderer } = this;
    renderer.state.buffers.stencil.setClear(BALANCED_COUNT);
    renderer.clearStencil();
    for (const material of this.countingMaterials) {
      scene.overrideMaterial = material;
      renderer.render(scene, camera);
    }
    scene.overrideMaterial = null;
  }

  private updateOutline(scene: Scene, plane: Plane): void {
    const key = JSON.stringify([plane.normal, plane.constant, scene.matrixWorld.elements]);
    if (key === this.outlineKey) return;
    this.outlineKey = key;
    const segments = getCutSegments(scene, plane);
    this.outline.visible = segments.length > 0;
    this.outline.geometry.dispose();
    this.outline.geometry = new LineSegmentsGeometry().setPositions(segments);
  }
}
