export { WaterSheet as default } from '@/features/water/WaterSheet';
