const { colors, fonts } = require('./src/theme');

const family = (name) => [name, 'system-ui', 'sans-serif'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Phones need one font family per weight, so `font-semibold` and its kin choose a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      fontFamily: {
        normal: family(fonts.regular),
        medium: family(fonts.semibold),
        semibold: family(fonts.semibold),
        bold: family(fonts.heavy),
        extrabold: family(fonts.heavy),
      },
    },
  },
};
