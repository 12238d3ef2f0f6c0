export { NewHijackScreen as default } from '@/components/hijack/NewHijackScreen';
