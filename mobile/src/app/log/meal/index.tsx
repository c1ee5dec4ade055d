export { AddMealScreen as default } from '@/features/meals/add/AddMealScreen';
