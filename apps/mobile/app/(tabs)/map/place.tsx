export { PlaceSheet as default } from '@/components/map/tab/PlaceSheet';
