export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { control: 12, card: 16, panel: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
