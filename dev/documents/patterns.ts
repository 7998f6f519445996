export type Gait = 'Walk' | 'Jog' | 'Lope' | 'Back-up';

/** Coordinates are points in a 340 × 240 arena, from its top left corner. */
export interface Manoeuvre {
  instruction: string;
  gait: Gait;
  /** An SVG path that starts with `M x y`, where the manoeuvre's number is drawn. */
  path: string;
}

export interface Pattern {
  title: string;
  divisions: string;
  manoeuvres: Manoeuvre[];
  /** An SVG path of the poles and other obstacles. */
  obstacles?: string;
}

function createManoeuvres(...rows: [Gait, string, string][]): Manoeuvre[] {
  return rows.map(([gait, path, instruction]) => ({ gait, path, instruction }));
}

export const PATTERNS: Pattern[] = [
  {
    title: 'Horsemanship 1',
    divisions: 'LK 5 and LK 4',
    manoeuvres: createManoeuvres(
      ['Walk', 'M 35 205 L 120 205', 'Walk four horse lengths from the start.'],
      ['Jog', 'M 120 205 L 230 205 Q 300 205 300 130', 'Jog and follow the corner to the left.'],
      [
        'Lope',
        'M 300 130 C 300 70 280 40 210 40 L 60 40',
        'Lope on the left lead along the far side.',
      ],
      ['Back-up', 'M 60 58 L 130 58', 'Stop, settle and back up two horse lengths.'],
    ),
  },
  {
    title: 'Horsemanship 2',
    divisions: 'LK 3 to LK 1',
    manoeuvres: createManoeuvres(
      ['Jog', 'M 30 200 L 170 200', 'Jog to the middle of the long side.'],
      ['Lope', 'M 170 200 A 75 75 0 0 0 170 50', 'Lope half a circle on the left lead.'],
      ['Jog', 'M 170 50 A 75 75 0 0 0 105 162', 'Extend the jog around the other half.'],
      ['Walk', 'M 105 162 L 195 120', 'Stop, turn 90° to the left and walk to the centre.'],
    ),
  },
  {
    title: 'Trail 1',
    divisions: 'LK 5 and LK 4',
    obstacles:
      'M 75 185 V 225 M 92 185 V 225 M 109 185 V 225 M 280 140 H 320 M 280 115 H 320 M 280 90 H 320 M 40 62 V 150 H 110 M 80 62 V 112 H 110',
    manoeuvres: createManoeuvres(
      ['Walk', 'M 30 205 L 150 205', 'Walk over three poles.'],
      [
        'Jog',
        'M 150 205 H 250 Q 300 205 300 160 V 62',
        'Jog around the corner and over the poles.',
      ],
      ['Lope', 'M 300 62 Q 300 28 240 28 L 60 28', 'Lope on the left lead, and stop at the chute.'],
      ['Back-up', 'M 60 48 V 131 H 135', 'Turn, and back through the L without touching it.'],
    ),
  },
  {
    title: 'Trail 2',
    divisions: 'LK 3 to LK 1',
    obstacles:
      'M 215 25 V 65 M 180 25 V 65 M 145 25 V 65 M 30 95 H 90 V 150 H 30 Z M 135 188 H 200 V 216 H 135 Z',
    manoeuvres: createManoeuvres(
      ['Jog', 'M 300 215 C 250 185 335 160 295 135 S 320 100 300 80', 'Jog the serpentine.'],
      ['Lope', 'M 300 80 Q 290 45 245 45 H 110', 'Lope over three poles on the left lead.'],
      ['Jog', 'M 110 45 Q 60 45 60 122', 'Jog into the box, stop and turn 360° either way.'],
      ['Walk', 'M 60 122 V 165 Q 60 202 105 202 H 235', 'Walk out and cross the bridge.'],
    ),
  },
  {
    title: 'Reining 1',
    divisions: 'LK 4 to LK 2',
    manoeuvres: createManoeuvres(
      ['Walk', 'M 170 222 V 150', 'Walk to the centre. Spin twice in each direction.'],
      ['Lope', 'M 166 100 A 72 72 0 1 0 169 121', 'Lope two large fast circles to the left.'],
      [
        'Lope',
        'M 186 76 A 72 72 0 1 1 171 121',
        'Change leads, and lope two circles to the right.',
      ],
      ['Lope', 'M 35 22 H 310', 'Run down the long side to a sliding stop.'],
      ['Back-up', 'M 315 40 H 275', 'Back up at least three metres, and stand still.'],
    ),
  },
  {
    title: 'Ranch Riding 1',
    divisions: 'All divisions',
    obstacles: 'M 70 188 V 224 M 88 188 V 224',
    manoeuvres: createManoeuvres(
      ['Walk', 'M 30 206 H 125', 'Walk over the logs.'],
      ['Jog', 'M 125 206 H 260 Q 308 206 308 150', 'Trot, and extend the trot through the corner.'],
      [
        'Lope',
        'M 308 150 V 90 Q 308 35 245 35 H 110',
        'Lope on the left lead, then extend the lope.',
      ],
      [
        'Jog',
        'M 110 35 C 20 35 20 125 110 125 H 235',
        'Collect to the trot and ride to the centre line.',
      ],
      ['Back-up', 'M 235 143 H 175', 'Stop, back up and turn 360° to each side.'],
    ),
  },
];
