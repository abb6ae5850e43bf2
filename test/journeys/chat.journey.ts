import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';
import { getShippedContent } from '../support/testServer';

const findTopic = id => getShippedContent().chat_topics.find(topic => topic.id === id);

/** Offline from the first sync on, because the chatbot must never need a connection. */
async function openChatOffline(app: AppDriver) {
  await app.signInAsNewUser({
    profile: { sideEffects: ['fatigue', 'sore_mouth'], careTeamPhone: '020 7946 0000' },
  });
  await app.setOffline(true);
  await app.pressButton('Side effects');
}

async function sendMessage(app: AppDriver, text: string) {
  await app.fillField('What is troubling you?', text);
  await app.pressButton('Send');
}

test('Acceptance check 6: Chatbot match', async ({ app }) => {
  const nausea = findTopic('nausea');
  await openChatOffline(app);
  await app.checkScreen('chat');
  await sendMessage(app, 'nausea');

  for (const text of [nausea.explanation, nausea.selfHelp[0], nausea.homeRemedies[0], nausea.behaviour[0]]) {
    await expect(app.getByText(text)).toBeVisible();
  }
  await expect(app.getByText('It does not replace your doctor.')).toBeInViewport();
  await app.checkScreen('chat-topic');
});

test('a red flag is the first thing on screen, also after earlier replies', async ({ app }) => {
  await openChatOffline(app);
  await sendMessage(app, 'so tired');
  await sendMessage(app, 'queasy and temp is 38,4');

  await expect(app.getByText('Contact your care team now.')).toBeInViewport();
  await expect(app.getByRole('button', /^Call my care team/)).toBeInViewport();
  await expect(app.getByText(findTopic('nausea').selfHelp[0])).toBeHidden();
  await app.checkScreen('chat-red-flag');
});

test('a message that resembles a red flag gets a caution before the tips', async ({ app }) => {
  await openChatOffline(app);
  await sendMessage(app, 'headache and I feel strange');

  await expect(app.getByText('I cannot tell from a message how serious this is.')).toBeInViewport();
  await app.checkScreen('chat-borderline');
});

test('the answer about severity can raise a red flag', async ({ app }) => {
  await openChatOffline(app);
  await sendMessage(app, 'nausea');
  await app.pressButton(findTopic('nausea').followUp.answers.find(answer => answer.redFlagTopicId).label);
  await expect(app.getByText('Contact your care team now.')).toBeInViewport();
});

test('a side effect can be added to the profile', async ({ app }) => {
  await openChatOffline(app);
  await sendMessage(app, 'nausea');
  await app.pressButton(findTopic('nausea').followUp.answers.find(answer => !answer.redFlagTopicId).label);
  await expect(app.getByText('These suit you and may help')).toBeVisible();
  await app.checkScreen('chat-next-steps');
  await app.pressButton('Add it to my profile');
  await app.pressButton('Back');
  await app.pressButton('My profile');

  await expect(app.getByRole('button', /^Side effects\..*Nausea/)).toBeVisible();
});

test('a question about a dose is declined', async ({ app }) => {
  await openChatOffline(app);
  await sendMessage(app, 'how many paracetamol can I have');
  await expect(app.getByText('I cannot advise on medicines')).toBeInViewport();
});

test('emoji, markup and very long text get the lists', async ({ app }) => {
  await openChatOffline(app);
  for (const text of ['🌱🌱', '<img src=x onerror=alert(1)>', 'lorem '.repeat(5000)]) {
    await sendMessage(app, text);
  }
  await expect(app.getByText('I did not recognise that')).toHaveCount(3);
  await app.getByRole('button', 'Warning signs').last().click();
  await app.checkScreen('chat-warning-signs');
});

test('"Get help" opens the care team sheet', async ({ app }) => {
  await openChatOffline(app);
  await app.pressButton('Get help');
  await expect(app.getByRole('dialog', 'Get help')).toContainText('care team');
  await app.checkScreen('chat-help');
});
