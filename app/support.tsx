export { SupportScreen as default } from '@/components/safety/SupportScreen';
