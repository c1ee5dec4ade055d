import { splitPhrases } from '../../foods/bundled/tokens';

const FLAVORS = splitPhrases(`
  almond, apple, apricot, banana, berry, blackberry, blueberry, caramel, cherry, chocolate,
  chocolate chip, cinnamon, coconut, cranberry, fruit, garlic, ginger, grape, hazelnut, honey,
  lemon, lime, mango, maple, mint, mocha, orange, peach, peanut, peanut butter, pear, pecan,
  pineapple, pistachio, pomegranate, pumpkin, raisin, raspberry, strawberry, walnut, watermelon`);

const FLAVORED_FOODS = splitPhrases(`
  bar, biscuit, bread, brownie, cake, candy, cereal, cheerios, cheesecake, chocolate, cookie,
  creamer, crumble, donut, dressing, frappuccino, gelato, ice cream, jam, jello, jelly, juice,
  kombucha, latte, lemonade, milkshake, muffin, pancake, pie, powder, pudding, sauce, scone,
  shake, smoothie, soda, sorbet, syrup, tea, vinaigrette, yogurt`);

/** Nouns that follow a brand or variety which names the food by itself. */
const BRANDED_FOODS = splitPhrases(`
  bar, beer, biscuit, cereal, cookie, cracker, drink, noodle, shake, soda, wine, yogurt`);

const FILLINGS = splitPhrases(`
  avocado, bacon, bean, beef, brie, broccoli, carrot, cauliflower, cheddar, cheese, chicken,
  chickpea, chorizo, crab, egg, feta, fish, ham, hummus, lamb, leek, lentil, meat, mozzarella,
  mushroom, onion, peanut butter, pepperoni, pork, potato, pumpkin, ricotta, salami, salmon,
  sausage, shrimp, spinach, steak, tofu, tomato, tuna, turkey, vegetable`);

/** After "sandwich with", these are served beside it, although they match `FILLINGS`. */
const SIDE_DISHES = splitPhrases(`
  baked bean, boiled egg, broccoli, carrot, cauliflower, cottage cheese, green bean, potato,
  string cheese`);

const MIXED_DISHES = splitPhrases(`
  biryani, bowl, burrito, casserole, chili, chow mein, curry, dumpling, empanada, enchilada,
  fajita, frittata, gyro, jerky, kebab, korma, laksa, lasagna, masala, meatball, meatloaf,
  nugget, omelet, pad thai, pasty, pho, pie, pizza, quesadilla, quiche, ramen, ravioli, samosa,
  schnitzel, shawarma, soup, stew, stir fry, sushi, tamale`);

/** What holds the fillings of each dish that is assembled from them. */
export const BASE_BY_FILLED_DISH = new Map(
  Object.entries({
    burger: 'bun',
    panini: 'ciabatta',
    roll: 'bread roll',
    sandwich: 'sandwich bread',
    sub: 'sub roll',
    taco: 'corn tortilla',
    toastie: 'sandwich bread',
    wrap: 'tortilla wrap',
  }),
);

/** Names that say nothing about the contents, so that listed contents replace the table's. */
const CONTAINER_DISHES = splitPhrases('panini, sandwich, shake, smoothie, sub, toastie, wrap');

function endsWithAny(phrase: string, nouns: string[]): boolean {
  return nouns.some((noun) => ` ${phrase}`.endsWith(` ${noun}`));
}

export function isFlavor(phrase: string): boolean {
  return endsWithAny(phrase, FLAVORS);
}

export function isFlavoredFood(phrase: string): boolean {
  return endsWithAny(phrase, FLAVORED_FOODS);
}

export function isBrandedFood(phrase: string): boolean {
  return endsWithAny(phrase, BRANDED_FOODS);
}

export function isFilling(phrase: string): boolean {
  return endsWithAny(phrase, FILLINGS);
}

export function isSideDish(phrase: string): boolean {
  return endsWithAny(phrase, SIDE_DISHES);
}

export function isMixedDish(phrase: string): boolean {
  return endsWithAny(phrase, MIXED_DISHES);
}

export function isFilledDish(phrase: string): boolean {
  return endsWithAny(phrase, [...BASE_BY_FILLED_DISH.keys()]);
}

export function isContainerDish(phrase: string): boolean {
  return CONTAINER_DISHES.includes(phrase);
}
