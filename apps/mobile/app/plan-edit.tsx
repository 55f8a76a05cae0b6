export { PlanEditScreen as default } from '@/components/spots/plans/PlanEditScreen';
