export { SideEffectsScreen as default } from '@/features/sideEffects/SideEffectsScreen';
