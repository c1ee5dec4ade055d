export { HistoryScreen as default } from '@/features/medication/HistoryScreen';
