export { CustomRitualScreen as default } from '@/components/library/CustomRitualScreen';
