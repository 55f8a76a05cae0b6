import { Redirect } from 'expo-router';
import { links } from '@/utils/links';

export default function Start() {
  return <Redirect href={links.map} />;
}
