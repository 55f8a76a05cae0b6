export { NearbyList as default } from '@/components/map/tab/NearbyList';
