const path = require('node:path');

// Tailwind's config loader transpiles this TypeScript module.
const { THEME_COLORS } = require('./src/theme/colors');

const tokenColors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    extend: { borderRadius: { card: '20px', control: '14px', tile: '12px' } },
  },
};
