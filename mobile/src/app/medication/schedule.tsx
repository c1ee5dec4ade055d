export { ScheduleScreen as default } from '@/features/medication/ScheduleScreen';
