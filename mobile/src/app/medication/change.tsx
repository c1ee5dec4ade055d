export { PlanChangeScreen as default } from '@/features/medication/PlanChangeScreen';
