import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 20;

interface TouchPoint {
  readonly id?: number;
  readonly x: number;
  readonly y: number;
}

export async function getCenter(locator: Locator): Promise<TouchPoint> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator is not visible: ${locator.toString()}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends one touch sequence through the DevTools protocol. `getTouchPoints` receives the progress from 0 to 1. */
export async function dispatchTouches(page: Page, getTouchPoints: (progress: number) => TouchPoint[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function dispatchPinch(page: Page, { x, y }: TouchPoint, startRadius: number, endRadius: number): Promise<void> {
  return dispatchTouches(page, (progress) => {
    const radius = startRadius + (endRadius - startRadius) * progress;
    return [
      { id: 0, x, y: y - radius },
      { id: 1, x, y: y + radius },
    ];
  });
}
