export { ResultsRoute as default } from '@/components/alignment/results/ResultsRoute';
