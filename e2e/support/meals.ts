import { chooseOption, pressButton } from './interactions';

export async function openAddMeal(page, tab) {
  await pressButton(page, 'Log something');
  await pressButton(page, /^Meal/);
  await chooseOption(page, tab);
}
