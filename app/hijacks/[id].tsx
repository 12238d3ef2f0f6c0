export { EditHijackScreen as default } from '@/components/hijack/EditHijackScreen';
