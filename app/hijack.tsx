export { HijackScreen as default } from '@/components/hijack/HijackScreen';
