export { UrgeScreen as default } from '@/components/urge/UrgeScreen';
