export { UnknownRoute as default } from '@/features/navigation/UnknownRoute';
