export { FormRoute as default } from '@/components/alignment/form/FormRoute';
