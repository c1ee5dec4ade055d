export { WeighInsScreen as default } from '@/features/progress/WeighInsScreen';
