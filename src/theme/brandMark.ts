/** SVG paths of the Emberwatch mark, a crescent holding a drop, in a 100 x 100 view box. */
export const BRAND_MARK = {
  viewBox: '0 0 100 100',
  crescentPath: 'M45.5 8A43 43 0 1 0 92.6 57A34.5 34.5 0 0 1 45.5 8Z',
  dropPath: 'M70 12C70 12 57.5 27.5 57.5 36.5A12.5 12.5 0 0 0 82.5 36.5C82.5 27.5 70 12 70 12Z',
} as const;
