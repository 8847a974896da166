import {
  AmbientLight,
  DirectionalLight,
  Plane,
  Scene,
  Vector3,
  WebGLRenderer,
  type Camera,
  type Group,
} from 'three';

import { COLORS } from '@/constants/theme';
import type { ModelInfo, RenderOptions } from '@/core/mediaWorker/modelRequests';
import { getSectionPlane } from '@/core/models/modelSpace';

import { createCamera } from './createCamera';
import { EdgePass } from './EdgePass';
import { SectionPass } from './SectionPass';

const EDGE_OPACITIES = { shaded: 0.55, lines: 1 };
/** Lines thicken by a pixel on each side for every this many pixels of the image's long side. */
const SIDE_PX_PER_LINE_RADIUS = 1600;
/** In camera space: above the viewer's left shoulder. */
const SUN_DIRECTION = new Vector3(-0.55, 0.6, 0.58);

export class ModelRenderer {
  // The canvas is encoded asynchronously, after the browser would have cleared it.
  private readonly renderer = new WebGLRenderer({ stencil: true, preserveDrawingBuffer: true });
  /** Its transform maps the centered surfaces to model space. */
  private readonly scene = new Scene();
  private readonly sun = new DirectionalLight('white', 2.1);
  private readonly edgePass = new EdgePass(this.renderer);
  private readonly sectionPass = new SectionPass(this.renderer);

  constructor(
    surfaces: Group,
    private readonly fileSize: ModelInfo['fileSize'],
  ) {
    this.renderer.autoClear = false;
    this.renderer.setClearColor(COLORS.exportPaper);
    this.scene.scale.setScalar(1 / Math.hypot(...fileSize));
    this.scene.add(surfaces, this.sun, new AmbientLight('white', 1.1));
  }

  render({ view, width, height }: RenderOptions): HTMLCanvasElement {
    const { renderer, scene } = this;
    const camera = createCamera(view.cameraPose, { width, height });
    const section = getSectionPlane(view, this.fileSize);
    const plane = section && new Plane(new Vector3(...section.normal).negate(), section.offset);
    const radiusPx = Math.max(1, Math.round(Math.max(width, height) / SIDE_PX_PER_LINE_RADIUS));
    scene.rotation.x = view.upAxis === 'y' ? Math.PI / 2 : 0;
    this.aimSun(camera);

    renderer.setSize(width, height, false);
    renderer.clippingPlanes = plane ? [plane] : [];
    renderer.clear();
    if (view.style === 'shaded') renderer.render(scene, camera);
    this.edgePass.render(scene, camera, { radiusPx, opacity: EDGE_OPACITIES[view.style] });
    if (plane) this.sectionPass.render(scene, camera, plane, 2.5 * radiusPx);
    return renderer.domElement;
  }

  isContextLost(): boolean {
    return this.renderer.getContext().isContextLost();
  }

  /** Losing the context frees every buffer and texture of the model. */
  dispose(): void {
    this.renderer.dispose();
    this.renderer.forceContextLoss();
  }

  private aimSun(camera: Camera): void {
    const { sun, scene } = this;
    scene.worldToLocal(sun.position.copy(SUN_DIRECTION).applyQuaternion(camera.quaternion));
  }
}
