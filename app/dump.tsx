export { DumpScreen as default } from '@/components/dump/DumpScreen';
