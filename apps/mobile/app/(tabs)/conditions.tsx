export { ConditionsScreen as default } from '@/components/conditions/ConditionsScreen';
