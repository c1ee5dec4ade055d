export { PlanEditScreen as default } from '@/features/settings/PlanEditScreen';
