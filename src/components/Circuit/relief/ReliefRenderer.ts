import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PixelRatio } from 'react-native';
import { Fog, Scene, WebGLRenderer } from 'three';
import { palette } from '../../../styles/tokens';
import type { Size } from '../../../types/map';
import type { OrbitCamera } from './OrbitCamera';
import type { Drawn } from './Strokes';

const ignore = (): void => {};

/** Draws the scene into one GL context, and only when the picture would differ. */
export class ReliefRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly fog = new Fog(palette.night);
  private parts: readonly Drawn[] = [];
  private drawn = '';

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    // expo-gl owns the surface and its events; on a phone there is no canvas at all.
    const canvas = { style: {}, addEventListener: ignore, removeEventListener: ignore, getContext: () => gl };
    this.renderer = new WebGLRenderer({ canvas: canvas as unknown as HTMLCanvasElement, context: gl });
    this.renderer.setClearColor(palette.night);
    this.scene.fog = this.fog;
  }

  draw(parts: readonly Drawn[], orbit: OrbitCamera, { width, height }: Size): void {
    const { gl, renderer, scene, fog } = this;
    // Resizing the surface wipes it, a moment after the pane itself has changed.
    const picture = `${orbit.version} ${gl.drawingBufferWidth} ${gl.drawingBufferHeight}`;
    if (picture === this.drawn && parts === this.parts) return;
    this.drawn = picture;
    if (parts !== this.parts) {
      this.freeParts();
      this.parts = parts;
      scene.add(...parts);
    }
    [fog.near, fog.far] = [orbit.distance, orbit.distance + 3.2];
    renderer.setDrawingBufferSize(width, height, PixelRatio.get());
    renderer.render(scene, orbit.camera);
    gl.endFrameEXP();
  }

  /** Makes the next `draw` paint, whatever has changed. */
  invalidate(): void {
    this.drawn = '';
  }

  dispose(): void {
    this.freeParts();
    this.renderer.dispose();
  }

  private freeParts(): void {
    for (const { geometry, material } of this.parts) {
      geometry.dispose();
      material.dispose();
    }
    this.scene.clear();
  }
}
