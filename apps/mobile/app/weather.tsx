export { RawWeatherScreen as default } from '@/components/weather/RawWeatherScreen';
