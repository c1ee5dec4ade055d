export { SupplyScreen as default } from '@/features/medication/SupplyScreen';
