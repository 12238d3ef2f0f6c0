export { TriggersScreen as default } from '@/components/triggers/TriggersScreen';
