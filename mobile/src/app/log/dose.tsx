export { DoseScreen as default } from '@/features/doses/DoseScreen';
