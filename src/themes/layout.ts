export const spacing = { xs: 4, sm: 8, md: 12, card: 14, screen: 18, lg: 24, xl: 32 } as const;

export const radius = { chip: 13, input: 14, button: 16, card: 20, sheet: 26, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, input: 56, iconTile: 42 } as const;

export const shadows = {
  card: '0 1px 2px rgba(22, 19, 14, 0.05)',
  floating: '0 3px 10px rgba(22, 19, 14, 0.14)',
  sheet: '0 -6px 20px rgba(22, 19, 14, 0.12)',
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
