import { withAlpha } from './colour';

const SHADOWS = {
  card: { offset: 3, blur: 12, opacity: 0.1 },
  prompt: { offset: 6, blur: 16, opacity: 0.16 },
  lead: { offset: 10, blur: 22, opacity: 0.24 },
  button: { offset: 7, blur: 16, opacity: 0.36 },
  floating: { offset: 2, blur: 6, opacity: 0.25 },
  docked: { offset: -2, blur: 8, opacity: 0.08 },
};

export function shadowStyle(kind: keyof typeof SHADOWS, colour: string) {
  const { offset, blur, opacity } = SHADOWS[kind];
  return { boxShadow: `0px ${offset}px ${blur}px ${withAlpha(colour, opacity)}` };
}
