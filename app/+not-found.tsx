export { MissingScreen as default } from '@/components/shared/MissingScreen';
