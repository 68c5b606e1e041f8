import {
  BufferGeometry,
  Color,
  DoubleSide,
  Float32BufferAttribute,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  type Vector3,
} from 'three';

/** A place with a colour and an opacity. */
export type Vertex = readonly [at: Vector3, colour: Color, alpha?: number];
export type Drawn = Mesh<BufferGeometry, MeshBasicMaterial> | LineSegments<BufferGeometry, LineBasicMaterial>;

export const colourOf = (hex: string): Color => new Color(hex);

/** Collects coloured triangles or lines, to be drawn in one call. */
export class Strokes {
  private readonly positions: number[] = [];
  private readonly colours: number[] = [];

  add(...vertices: Vertex[]): void {
    for (const [{ x, y, z }, { r, g, b }, alpha = 1] of vertices) {
      this.positions.push(x, y, z);
      this.colours.push(r, g, b, alpha);
    }
  }

  /** A band through a run of cross-sections. */
  band(sections: readonly (readonly [Vertex, Vertex])[]): void {
    sections.slice(1).forEach(([left, right], index) => {
      const [lastLeft, lastRight] = sections[index]!;
      this.add(lastLeft, lastRight, left, left, lastRight, right);
    });
  }

  surface({ solid }: { solid: boolean }): Drawn {
    const options = {
      vertexColors: true,
      side: DoubleSide,
      transparent: !solid,
      depthWrite: solid,
      forceSinglePass: true,
    };
    return new Mesh(this.geometry(), new MeshBasicMaterial(options));
  }

  lines(): Drawn {
    return new LineSegments(
      this.geometry(),
      new LineBasicMaterial({ vertexColors: true, transparent: true, depthWrite: false }),
    );
  }

  private geometry(): BufferGeometry {
    return new BufferGeometry()
      .setAttribute('position', new Float32BufferAttribute(this.positions, 3))
      .setAttribute('color', new Float32BufferAttribute(this.colours, 4));
  }
}
