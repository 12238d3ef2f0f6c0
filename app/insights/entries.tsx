export { CitedEntriesScreen as default } from '@/components/insights/CitedEntriesScreen';
