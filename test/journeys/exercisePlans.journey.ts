import { AFTER_SURGERY, getCard, openSection } from '../support/exerciseSteps';
import { expect, test } from '../support/journey';

test('a plan keeps its progress when it is stopped and resumed', async ({ app }) => {
  await app.signInAsNewUser();
  await openSection(app, 'Plans');
  await app.checkScreen('plans');
  await getCard(app, 'Strength from the start').click();
  await app.checkScreen('plan-new');
  await app.pressButton('Start this plan');
  await app.pressButton('Go to my next session');
  await app.pressButton('Mark done');
  await app.pressButton('Just right');
  await app.pressButton('Back');

  await app.pressButton('Stop this plan');
  await app.pressButton('Stop the plan');
  await app.checkScreen('plan-stopped');
  await app.pressButton('Carry on');
  await expect(app.getByRole('button', 'Go to my next session')).toBeVisible();
  await expect(app.getByText('1 of 2 sessions done')).toBeVisible();
  await app.checkScreen('plan-active');
  await app.pressButton('Back');
  await openSection(app, 'Workouts');
  await app.checkScreen('exercise-tab-with-plan');
});

test('a clearance keeps the precaution until the user lifts it', async ({ app }) => {
  await app.signInAsNewUser({ profile: AFTER_SURGERY });
  await openSection(app, 'Plans');
  await getCard(app, 'Shoulder recovery').click();
  await app.pressButton('Start this plan');
  await app.pressButton('My care team has said yes');
  await app.pressButton('Yes, move on');
  await expect(app.getByText('A precaution is still on')).toBeVisible();
  await app.checkScreen('plan-cleared');
  await app.pressButton('Go to my next session');
  await expect(app.getByText('Adapted for you')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Lift this precaution');
  await app.checkScreen('plan-lift-precaution');
  await app.pressButton('Yes, lift it');
  await app.pressButton('Go to my next session');
  await expect(app.getByRole('heading', 'After surgery: reaching up')).toBeVisible();
  await expect(app.getByText('Adapted for you')).toBeHidden();
});
