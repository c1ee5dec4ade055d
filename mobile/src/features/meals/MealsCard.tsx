export function MealsCard(_props: { date: string }): null {
  return null;
}
