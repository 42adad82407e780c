export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { word: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** From this window width, panes sit side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;

/** Forms and lists are centred within this width on a tablet. */
export const MAX_CONTENT_WIDTH = 760;

export const MOTION_DURATION_MS = 200;

export const FLOATING_SHADOW = "0 6px 20px rgba(0, 0, 0, 0.25)";
