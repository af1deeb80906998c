import type { Locator, Page } from '@playwright/test';

export const drawing = (page: Page) => page.getByTestId('diagram').filter({ visible: true }).last();

/** The settled centre and zoom, read from what is drawn. */
export function viewport(page: Page) {
  return drawing(page).evaluate((svg: SVGSVGElement) => {
    const { x, y, width, height } = svg.viewBox.baseVal;
    return {
      x: Math.round(x + width / 2),
      y: Math.round(y + height / 2),
      zoom: Number((svg.width.baseVal.value / width).toFixed(2)),
    };
  });
}

export async function mapMiddle(page: Page) {
  const box = (await page.getByRole('img', { name: /^Diagram/ }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function drag(page: Page, dx: number, dy: number) {
  const { x, y } = await mapMiddle(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 20 });
  await page.mouse.up();
}

export async function pinchOpen(page: Page) {
  const { x, y } = await mapMiddle(page);
  const device = await page.context().newCDPSession(page);
  for (let gap = 40; gap <= 100; gap += 5) {
    await device.send('Input.dispatchTouchEvent', {
      type: gap === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + side * gap, y })),
    });
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags one finger sideways from the middle of `target`, and rests before lifting it. */
export async function touchDrag(page: Page, target: Locator, dx: number) {
  const { x, y, width, height } = (await target.boundingBox())!;
  const device = await page.context().newCDPSession(page);
  for (let step = 0; step <= 16; step++) {
    await device.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + dx * Math.min(step / 10, 1) + (step % 2), y: y + height / 2 },
      ],
    });
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
