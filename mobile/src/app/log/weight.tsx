export { WeightSheet as default } from '@/features/weight/WeightSheet';
