// Jest has no layout, so every list is one screen tall and every row has the same height.
export const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
export const ROW_LAYOUT = { ...SCREEN_LAYOUT, height: 100 };
