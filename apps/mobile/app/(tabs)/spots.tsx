export { SpotsScreen as default } from '@/components/spots/SpotsScreen';
