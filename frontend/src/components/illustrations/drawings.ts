/** A path and its role: the sun, an outlined sheet of paper, an ink line or an accent line. */
export type Shape = [role: 'sun' | 'paper' | 'ink' | 'accent', path: string];

/** Drawn back to front in a 160 × 124 box. */
export const DRAWINGS = {
  sunrise: [
    ['accent', 'M80 10v13M47 22l8 10M113 22l-8 10M27 49l12 4M133 49l-12 4'],
    ['sun', 'M53 62a27 27 0 0 1 54 0v18H53z'],
    [
      'paper',
      'M80 74C66 63 44 62 22 68v38c22-6 44-5 58 6zM80 74c14-11 36-12 58-6v38c-22-6-44-5-58 6z',
    ],
    [
      'ink',
      'M35 80c11-2 23-1 33 4M35 92c11-2 23-1 33 4M125 80c-11-2-23-1-33 4M125 92c-11-2-23-1-33 4',
    ],
  ],
  cloud: [
    ['accent', 'M106 8v9M134 19l-6 7M147 46h-9M78 19l6 7'],
    ['sun', 'M84 48a22 22 0 1 1 44 0a22 22 0 1 1-44 0'],
    ['paper', 'M42 104a21 21 0 0 1-3-42a30 30 0 0 1 58-3a23 23 0 1 1 11 45z'],
    ['ink', 'M58 78v3M84 78v3M65 90q6 4 12 0'],
  ],
  bookmark: [
    ['accent', 'M24 40l10 4M20 66h11M136 40l-10 4M140 66h-11'],
    ['paper', 'M56 14h58v96H56a10 10 0 0 1-10-10V24a10 10 0 0 1 10-10z'],
    ['sun', 'M82 14h20v42l-10-8l-10 8z'],
    ['ink', 'M46 100a9 9 0 0 1 10-8h58M60 68h26M60 78h40'],
  ],
  summit: [
    ['accent', 'M122 22v8M143 31l-5 6M152 54h-8'],
    ['sun', 'M104 56a17 17 0 1 1 34 0a17 17 0 1 1-34 0'],
    ['paper', 'M82 110l30-48l34 48z'],
    ['paper', 'M14 110l50-68l48 68z'],
    ['ink', 'M48 64l9 8l8-8l8 8l7-7M64 42V12'],
    ['sun', 'M64 12l24 8l-24 9z'],
  ],
  search: [
    ['paper', 'M38 12h48l18 18v76H38z'],
    ['ink', 'M86 12v18h18M51 40h22M51 53h28M51 66h16M51 79h14M118 92l20 20'],
    ['sun', 'M78 75a23 23 0 1 1 46 0a23 23 0 1 1-46 0'],
    ['accent', 'M122 42l5-8M135 57l9-4M24 40l-8-3M24 62h-9'],
  ],
  lock: [
    ['accent', 'M28 44l10 5M22 74h12M132 44l-10 5M138 74h-12'],
    ['ink', 'M60 54V38a20 20 0 0 1 40 0v16'],
    [
      'sun',
      'M58 54h44a11 11 0 0 1 11 11v32a11 11 0 0 1-11 11H58a11 11 0 0 1-11-11V65a11 11 0 0 1 11-11z',
    ],
    ['paper', 'M73 76a7 7 0 1 1 14 0a7 7 0 1 1-14 0M80 83v11'],
  ],
  signpost: [
    ['ink', 'M80 12v100M48 112h64'],
    ['sun', 'M52 22h62l14 14l-14 14H52z'],
    ['paper', 'M108 60H46L32 74l14 14h62z'],
    ['accent', 'M56 74h34M30 26l9 5M128 72l10 2M124 90l8 7'],
  ],
} satisfies Record<string, Shape[]>;

export type DrawingName = keyof typeof DRAWINGS;
