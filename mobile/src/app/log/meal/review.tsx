export { ReviewMealScreen as default } from '@/features/meals/review/ReviewMealScreen';
