export { ReportEntriesScreen as default } from '@/features/report/ReportEntriesScreen';
