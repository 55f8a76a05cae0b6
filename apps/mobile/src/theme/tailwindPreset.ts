import { namedColours, PALETTES } from './tokens';

const variables = namedColours(PALETTES.light).map(([name]) => [name, `var(--${name})`]);

export default {
  theme: { colors: { transparent: 'transparent', ...Object.fromEntries(variables) } },
};
