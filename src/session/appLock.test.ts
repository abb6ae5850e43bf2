import { describe, expect, it, vi } from 'vitest';

import { createMemoryLocalStore } from '../../test/support/memoryLocalStore';
import { AppLock } from './appLock';

const PROMPT = 'Unlock Sorrel';

function createDevice() {
  const clock = { timeMs: Date.parse('2027-01-11T09:00:00Z'), now: () => new Date(clock.timeMs) };
  return {
    clock,
    localStore: createMemoryLocalStore(),
    authenticateOwner: vi.fn().mockResolvedValue('authenticated'),
  };
}

async function launchApp(device) {
  const appLock = new AppLock(device);
  await appLock.loadSetting();
  return appLock;
}

async function createEnabledLock() {
  const device = createDevice();
  const appLock = await launchApp(device);
  await appLock.enableLock(PROMPT);
  return { device, appLock };
}

describe('AppLock', () => {
  it('is disabled by default', async () => {
    expect((await launchApp(createDevice())).getStatus()).toBe('disabled');
  });

  it('locks on the next launch once enabled', async () => {
    const { device } = await createEnabledLock();
    expect((await launchApp(device)).getStatus()).toBe('locked');
  });

  it.each(['cancelled', 'failed', 'noScreenLock'])('is not enabled by a %s result', async result => {
    const device = createDevice();
    device.authenticateOwner.mockResolvedValue(result);
    await (await launchApp(device)).enableLock(PROMPT);
    expect((await launchApp(device)).getStatus()).toBe('disabled');
  });

  it('can be disabled while the prompt fails', async () => {
    const { device, appLock } = await createEnabledLock();
    device.authenticateOwner.mockResolvedValue('failed');
    await appLock.disableLock();
    expect((await launchApp(device)).getStatus()).toBe('disabled');
  });

  it.each([
    ['authenticated', 'unlocked'],
    ['noScreenLock', 'unlocked'],
    ['cancelled', 'locked'],
    ['failed', 'locked'],
  ])('after a %s result is %s', async (result, expectedStatus) => {
    const { device } = await createEnabledLock();
    const appLock = await launchApp(device);
    device.authenticateOwner.mockResolvedValue(result);
    await appLock.requestUnlock(PROMPT);
    expect(appLock.getStatus()).toBe(expectedStatus);
  });

  it.each([
    [59_999, 'unlocked'],
    [60_000, 'locked'],
    [-1, 'locked'],
  ])('after %i ms in the background is %s', async (elapsedMs, expectedStatus) => {
    const { device, appLock } = await createEnabledLock();
    appLock.handleBackground();
    device.clock.timeMs += elapsedMs;
    appLock.handleForeground();
    expect(appLock.getStatus()).toBe(expectedStatus);
  });

  it('stays locked after a short time in the background', async () => {
    const { device } = await createEnabledLock();
    const appLock = await launchApp(device);
    appLock.handleBackground();
    appLock.handleForeground();
    expect(appLock.getStatus()).toBe('locked');
  });

  it('ignores the background while disabled', async () => {
    const device = createDevice();
    const appLock = await launchApp(device);
    appLock.handleBackground();
    device.clock.timeMs += 600_000;
    appLock.handleForeground();
    expect(appLock.getStatus()).toBe('disabled');
  });

  it('locks when the setting cannot be read', async () => {
    const device = createDevice();
    vi.spyOn(device.localStore, 'getValue').mockRejectedValue(new Error('I/O error'));
    expect((await launchApp(device)).getStatus()).toBe('locked');
  });
});
