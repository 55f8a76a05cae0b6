const loadConfig = require('tailwindcss/loadConfig');

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.tsx`],
  darkMode: 'class',
  presets: [require('nativewind/preset'), loadConfig(`${__dirname}/src/theme/tailwindPreset.ts`)],
};
