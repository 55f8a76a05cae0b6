export { ConditionDetailScreen as default } from '@/components/detail/ConditionDetailScreen';
