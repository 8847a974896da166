import {
  DepthTexture,
  DoubleSide,
  Matrix4,
  MeshNormalMaterial,
  NearestFilter,
  ShaderMaterial,
  Vector2,
  WebGLRenderTarget,
  type Camera,
  type Scene,
  type WebGLRenderer,
} from 'three';
import { FullScreenQuad } from 'three/addons/postprocessing/Pass.js';

const VERTEX_SHADER = `
  varying vec2 center;
  void main() {
    center = uv;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }`;

// A neighbor lies across an edge when it faces another way, or is off this pixel's plane.
const FRAGMENT_SHADER = `
  const float CREASE_COSINE = 0.88;
  const float STEP_SINE = 0.5;
  uniform sampler2D normals;
  uniform highp sampler2D depths;
  uniform mat4 inverseProjection;
  uniform vec2 size;
  uniform float radiusPx;
  uniform float opacity;
  varying vec2 center;

  vec3 getPosition(vec2 point) {
    vec3 clipPoint = vec3(point, texture2D(depths, point).r) * 2.0 - 1.0;
    vec4 position = inverseProjection * vec4(clipPoint, 1.0);
    return position.xyz / position.w;
  }

  vec3 getNormal(vec2 point) {
    return normalize(texture2D(normals, point).xyz * 2.0 - 1.0);
  }

  bool isBackground(vec2 point) {
    return texture2D(depths, point).r == 1.0;
  }

  bool isAcrossEdge(vec2 neighbor) {
    if (isBackground(center) || isBackground(neighbor)) {
      return isBackground(center) != isBackground(neighbor);
    }
    vec3 normal = getNormal(center);
    vec3 direction = normalize(getPosition(neighbor) - getPosition(center));
    return dot(normal, getNormal(neighbor)) < CREASE_COSINE
      || abs(dot(normal, direction)) > STEP_SINE;
  }

  void main() {
    float count = 0.0;
    for (int index = 0; index < 8; index++) {
      float angle = radians(45.0) * float(index);
      vec2 offset = round(vec2(cos(angle), sin(angle)) * radiusPx) / size;
      if (isAcrossEdge(center + offset)) count += 1.0;
    }
    gl_FragColor = vec4(vec3(0.11), opacity * min(1.0, count / 3.5));
  }`;

/** Draws silhouettes and creases. They are found in the image, so any mesh costs the same. */
export class EdgePass {
  private readonly target = new WebGLRenderTarget(1, 1, {
    minFilter: NearestFilter,
    magFilter: NearestFilter,
    depthTexture: new DepthTexture(1, 1),
  });
  private readonly normalMaterial = new MeshNormalMaterial({ flatShading: true, side: DoubleSide });
  private readonly uniforms = {
    normals: { value: this.target.texture },
    depths: { value: this.target.depthTexture },
    inverseProjection: { value: new Matrix4() },
    size: { value: new Vector2() },
    radiusPx: { value: 1 },
    opacity: { value: 1 },
  };
  private readonly quad = new FullScreenQuad(
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      transparent: true,
      depthTest: false,
    }),
  );

  constructor(private readonly renderer: WebGLRenderer) {}

  render(scene: Scene, camera: Camera, line: { radiusPx: number; opacity: number }): void {
    const { renderer, target, uniforms } = this;
    const size = renderer.getSize(uniforms.size.value);
    target.setSize(size.x, size.y);
    renderer.setRenderTarget(target);
    renderer.clear();
    scene.overrideMaterial = this.normalMaterial;
    renderer.render(scene, camera);
    scene.overrideMaterial = null;
    renderer.setRenderTarget(null);

    uniforms.inverseProjection.value = camera.projectionMatrixInverse;
    uniforms.radiusPx.value = line.radiusPx;
    uniforms.opacity.value = line.opacity;
    this.quad.render(renderer);
  }
}
