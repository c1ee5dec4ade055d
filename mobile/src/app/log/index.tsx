export { LogSheet as default } from '@/features/navigation/LogSheet';
