export { UrgeEntryScreen as default } from '@/components/urge/UrgeEntryScreen';
