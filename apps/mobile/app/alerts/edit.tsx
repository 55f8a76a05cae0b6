export { AlertEditScreen as default } from '@/components/alerts/form/AlertEditScreen';
