export { ReportScreen as default } from '@/components/insights/ReportScreen';
