export { DioramaRoute as default } from '@/components/diorama/DioramaRoute';
