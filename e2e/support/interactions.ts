export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByLabel(`${name} tab`).click();

/** Drags the ruler by `distance` points, and pauses before release so that it does not fling. */
export async function dragRuler(page, distance) {
  const ruler = page.getByRole('slider');
  await ruler.hover();
  const { x, y, width, height } = await ruler.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await page.waitForTimeout(150);
  await page.mouse.up();
}
