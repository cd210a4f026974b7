import {
  chooseRowAction,
  dragPointer,
  getPoint,
  openScreen,
  setNetworkType,
  submitDialogText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getCheckbox, getRow, getSlider, getSwitch } from './support/locators';

const speakers = [
  { name: 'Computer', isActive: true, level: 60 },
  { name: 'Kitchen', isActive: true, level: 30 },
  { name: 'Bedroom', level: 45 },
  { name: 'Den TV', level: 20, isTvBox: true },
];
const SPEAKERS_SCREEN = { speakers, path: '/speakers' };

async function dragSlider(page, name, fromFraction, toFraction) {
  const slider = getSlider(page, name);
  await expect(slider).toBeEnabled();
  await dragPointer(page, await getPoint(slider, fromFraction), await getPoint(slider, toFraction));
}

function pollLevels(player) {
  return expect.poll(() => {
    const activeSpeakers = player.getSpeakers().filter(({ isActive }) => isActive);
    return Object.fromEntries(activeSpeakers.map(({ name, level }) => [name, level]));
  });
}

/** The dialog opens at 70, and each key press takes off 5. */
async function saveCap(page, cap) {
  for (let level = 70; level > cap; level -= 5) {
    await getSlider(page, 'Volume limit').press('ArrowLeft');
  }
  await getButton(page, 'Save').click();
}

async function saveScene(page, name) {
  await page.getByRole('button', { name: 'Save as a scene' }).click();
  await submitDialogText(page, name);
}

test('acceptance 7: unchecking one of two speakers leaves the other active', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp({ speakers });
  await openScreen(page, 'Speakers');
  await getCheckbox(page, 'Kitchen').click();

  await pollLevels(player).toEqual({ Computer: 60 });
  await expect(getCheckbox(page, 'Kitchen')).not.toBeChecked();
  await expect(getCheckbox(page, 'Computer')).toBeChecked();
});

test('the last speaker stays on and says why', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await getCheckbox(page, 'Computer').click();
  await getCheckbox(page, 'Kitchen').click();

  await expect(page.getByText('Kitchen is the only speaker that’s on')).toBeVisible();
  await pollLevels(player).toEqual({ Kitchen: 30 });
});

test('a TV box is marked and can be selected', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await getCheckbox(page, 'Den TV, TV box').click();
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 30, 'Den TV': 20 });
});

test('dragging one speaker past the other moves only that one', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await dragSlider(page, 'Kitchen volume', 0.3, 0.85);

  const level = Number(await getSlider(page, 'Kitchen volume').getAttribute('aria-valuenow'));
  expect(level).toBeGreaterThan(75);
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: level });
  await expect(getSlider(page, 'Volume')).toHaveAttribute('aria-valuenow', String(level));
});

test('a tap at the far end of a slider adds only one step', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  const { x, y } = await getPoint(getSlider(page, 'Kitchen volume'), 0.99);
  await page.mouse.click(x, y);
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 35 });
});

test('a drag down never raises a volume that was lowered on the computer', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp({ speakers });
  await expect(getSlider(page, 'Volume')).toHaveAttribute('aria-valuenow', '60');
  player.speakerLog.length = 0;
  player.setVolume(10);
  await dragSlider(page, 'Volume', 0.6, 0.3);

  await pollLevels(player).toEqual({ Computer: 0, Kitchen: 0 });
  expect(Math.max(...player.speakerLog.map(([computer]) => computer.level))).toBe(10);
});

test('unmuting restores every speaker', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await getSwitch(page, 'Mute').click();
  await pollLevels(player).toEqual({ Computer: 0, Kitchen: 0 });
  await page.getByRole('switch', { name: 'Mute', checked: true }).click();
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 30 });
});

test('a level that changes on the computer appears', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await expect(getSlider(page, 'Kitchen volume')).toHaveAttribute('aria-valuenow', '30');
  player.setSpeakerLevel('Kitchen', 12);
  await expect(getSlider(page, 'Kitchen volume')).toHaveAttribute('aria-valuenow', '12');
});

test('a limit survives a restart and stops the master slider', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await chooseRowAction(page, 'Kitchen', 'Volume limit');
  await saveCap(page, 40);
  await page.reload();
  await expect(getCheckbox(page, 'Kitchen, Limited to 40')).toBeVisible();
  await dragSlider(page, 'Volume', 0.1, 0.99);

  await pollLevels(player).toEqual({ Computer: 80, Kitchen: 40 });
  await expect(getCheckbox(page, 'Kitchen, Limit of 40 reached')).toBeVisible();
  expect(Math.max(...player.speakerLog.map(([, kitchen]) => kitchen.level))).toBe(40);
});

test('removing a limit lets the speaker go past it', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await chooseRowAction(page, 'Kitchen', 'Volume limit');
  await saveCap(page, 30);
  await chooseRowAction(page, 'Kitchen', 'Remove limit');
  await expect(getCheckbox(page, 'Kitchen')).toHaveAccessibleName('Kitchen');
  await getSlider(page, 'Kitchen volume').press('ArrowRight');
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 35 });
});

test('a player with one fixed speaker offers a limit', async ({ page, launchApp }) => {
  const player = await launchApp({ ...SPEAKERS_SCREEN, profile: 'rhythmbox' });
  await getButton(page, 'Volume limit, No limit').click();
  await saveCap(page, 65);
  await dragSlider(page, 'Volume', 0.1, 0.99);

  await pollLevels(player).toEqual({ Computer: 65 });
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a speaker that needs a password is named and can be retried', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  player.setSpeakerFailure('Bedroom', 'needsPassword');
  await getCheckbox(page, 'Bedroom').click();
  await expect(page.getByText('Bedroom needs a password')).toBeVisible();
  await expect(getCheckbox(page, 'Bedroom')).not.toBeChecked();

  player.setSpeakerFailure('Bedroom', null);
  await getButton(page.getByRole('group', { name: 'Bedroom' }), 'Retry').click();
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 30, Bedroom: 45 });
});

test('a speaker that drops out stays listed until it is dismissed', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await expect(getCheckbox(page, 'Kitchen')).toBeChecked();
  player.removeSpeaker('Kitchen');
  await expect(page.getByText('Kitchen stopped playing.')).toBeVisible();
  await expect(page.getByText('No longer available')).toBeVisible();

  await getButton(page.getByRole('group', { name: 'Kitchen' }), 'Dismiss').click();
  await expect(page.getByText('No longer available')).toBeHidden();
});

test('the controls are disabled off the home network', async ({ page, launchApp }) => {
  await launchApp(SPEAKERS_SCREEN);
  await expect(getCheckbox(page, 'Kitchen')).toBeEnabled();
  await setNetworkType(page, 'none');
  await expect(getCheckbox(page, 'Kitchen')).toBeDisabled();
  await expect(getSlider(page, 'Volume')).toBeDisabled();
});

test('one tap recalls a scene and marks it as current', async ({ page, launchApp }) => {
  const player = await launchApp(SPEAKERS_SCREEN);
  await saveScene(page, 'Dinner');
  await getCheckbox(page, 'Bedroom').click();
  await getCheckbox(page, 'Computer').click();
  await dragSlider(page, 'Kitchen volume', 0.9, 0.1);
  await pollLevels(player).toEqual({ Kitchen: 0, Bedroom: 45 });

  await getRow(page, 'Dinner').click();
  await pollLevels(player).toEqual({ Computer: 60, Kitchen: 30 });
  await expect(getButton(page, 'Dinner, 2 speakers, current scene')).toBeVisible();
});

test('renaming a scene refuses a name that is taken', async ({ page, launchApp }) => {
  await launchApp(SPEAKERS_SCREEN);
  await saveScene(page, 'Dinner');
  await saveScene(page, 'Party');
  await getButton(page, 'More actions for Party').click();
  await getButton(page, 'Rename').click();
  await submitDialogText(page, ' dinner');
  await expect(page.getByText('You already have a scene called “Dinner”.')).toBeVisible();

  await submitDialogText(page, 'Brunch');
  await expect(getButton(page, 'More actions for Brunch')).toBeVisible();
});

test('Undo restores a deleted scene', async ({ page, launchApp }) => {
  await launchApp(SPEAKERS_SCREEN);
  await saveScene(page, 'Dinner');
  await getButton(page, 'More actions for Dinner').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'More actions for Dinner')).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'More actions for Dinner')).toBeVisible();
});
