export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radius = { tile: 12, control: 16, card: 24, sheet: 28, pill: 999 } as const;

export const durationMs = { short: 160, medium: 260, long: 420 } as const;

export const SCREEN_GUTTER = space.xl;
export const MAX_CONTENT_WIDTH = 680;
export const MIN_TARGET_SIZE = 44;
