export { MedicationScreen as default } from '@/features/medication/MedicationScreen';
