/** A corner's apex before rounding, and its radius, in metres. */
export type Bend = readonly [x: number, y: number, radius: number];

export interface Layout {
  /** In driving order. The start line is at 0,0, on the straight from the last bend to the first. */
  bends: readonly Bend[];
  /** How the whole circuit is turned in the feed's frame. */
  headingDegrees: number;
  /** Heights in metres, at even steps round the lap. */
  heights: readonly number[];
}

// prettier-ignore
export const LAYOUTS = {
  harbour: {
    bends: [[620, 0, 30], [640, 230, 45], [430, 300, 60], [470, 560, 35], [760, 640, 110], [700, 900, 28],
      [-180, 820, 40], [-170, 640, 55], [90, 520, 70], [-40, 300, 90], [-420, 420, 45], [-560, 250, 80], [-480, 0, 50]],
    headingDegrees: 20,
    heights: [12, 13, 19, 28, 33, 27, 21, 16, 12],
  },
  forest: {
    bends: [[700, 0, 70], [860, -260, 140], [720, -520, 40], [480, -380, 90], [250, -560, 120], [330, -860, 45],
      [40, -940, 100], [-760, -560, 24], [-560, -400, 70], [-250, -430, 55], [-230, -230, 50], [-560, -170, 45],
      [-520, 0, 45]],
    headingDegrees: -35,
    heights: [60, 54, 44, 38, 47, 63, 76, 71, 62],
  },
  desert: {
    bends: [[760, 0, 20], [620, 170, 60], [700, 380, 150], [560, 820, 32], [330, 600, 110], [380, 330, 50],
      [120, 220, 45], [-60, 480, 130], [90, 760, 70], [-160, 900, 55], [-700, 160, 60], [-560, 0, 50]],
    headingDegrees: 75,
    heights: [8, 9, 16, 28, 20, 15, 26, 19, 9],
  },
  ridge: {
    bends: [[640, 0, 35], [600, -190, 50], [800, -330, 120], [820, -600, 60], [560, -680, 75], [440, -440, 80],
      [230, -520, 95], [250, -800, 130], [90, -1010, 30], [-760, -520, 22], [-540, -390, 65], [-240, -470, 50],
      [-150, -270, 70], [-560, -190, 50], [-520, 0, 55]],
    headingDegrees: 10,
    heights: [42, 45, 58, 72, 78, 64, 46, 40, 41],
  },
} as const satisfies Record<string, Layout>;
