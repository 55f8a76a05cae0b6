export { MapTab as default } from '@/components/map/tab/MapTab';
