const { COLORS, RADII } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components}/**/*.tsx', './dev/{controls,preview,fakes}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
