import { expect, type Locator, type Page } from '@playwright/test';

export const dots = (page: Page) => page.getByTestId(/^car-\d+$/).filter({ visible: true });

export async function centreOf(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Opens a replay paused, on the Track page. */
export async function openMap(page: Page, link: string) {
  await page.goto(link);
  if (page.viewportSize()!.width < 800) await page.getByTestId('page-track').click();
  await expect(page.getByTestId(/^map-[23]d$/)).toBeVisible();
}

/** How the cars lie on screen, which is how a test sees the camera. */
export async function pictureOf(page: Page): Promise<Record<string, { x: number; y: number }>> {
  return dots(page).evaluateAll(async (elements) => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const shown = elements.filter((element) => getComputedStyle(element).visibility === 'visible');
    return Object.fromEntries(
      shown.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [element.dataset.testid, { x: Math.round(x + width / 2), y: Math.round(y + height / 2) }];
      }),
    );
  });
}

/** Compares the cars that are in both pictures: how much they spread, how far they turned and how far they moved. */
export function changeBetween(before, after) {
  const cars = Object.keys(before).filter((car) => car in after);
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const [from, to] = [before, after].map((picture) => {
    const [x, y] = ['x', 'y'].map((axis) => mean(cars.map((car) => picture[car][axis])));
    return { x, y, cars: cars.map((car) => ({ x: picture[car].x - x, y: picture[car].y - y })) };
  });
  const growth = (axis) =>
    mean(to.cars.map((car) => Math.abs(car[axis]))) / mean(from.cars.map((car) => Math.abs(car[axis])));
  const cross = mean(from.cars.map(({ x, y }, index) => x * to.cars[index].y - y * to.cars[index].x));
  const dot = mean(from.cars.map(({ x, y }, index) => x * to.cars[index].x + y * to.cars[index].y));
  return {
    wider: growth('x'),
    taller: growth('y'),
    turned: Math.abs((Math.atan2(cross, dot) * 180) / Math.PI),
    right: to.x - from.x,
    down: to.y - from.y,
  };
}
