export { StandingRoute as default } from '@/components/alignment/standing/StandingRoute';
