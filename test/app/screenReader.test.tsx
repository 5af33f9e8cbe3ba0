import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { feedsCollection, remindersCollection } from '@/services/feeding/feedingRepository';
import { buildEvent, parseTime } from '@/test/domain/sleep/sleepBuilders';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';
import { createFixedReminder } from '@/test/fixtures/reminders';
import { addAudioFiles } from '@/test/support/addAudioFiles';
import { enterBaby, renderFreshInstall } from '@/test/support/firstRun';
import { advanceSeconds, openTab, press, renderApp, renderMonitoringApp } from '@/test/support/renderApp';
import { storeSessions } from '@/test/support/storeSessions';

const HANDLER_PROPS = ['onClick', 'onAccessibilityAction', 'onChangeText'];

/** Every native view that takes input and that a screen reader can reach. */
function getControls() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (/Switch|Slider/.test(node.type) || HANDLER_PROPS.some((name) => node.props[name] !== undefined)) &&
      !isHiddenFromAccessibility(node),
  ).map(({ type, props }) => ({
    role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
    name: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

function expectLabelledControls(): void {
  const controls = getControls();
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

/** Checks the screen, then each sheet or dialog that one of `buttonNames` opens. */
async function expectLabelledControlsInModals(buttonNames: (string | RegExp)[], closeButtonName = 'Close') {
  expectLabelledControls();
  for (const buttonName of buttonNames) {
    await press(buttonName);
    expectLabelledControls();
    await press(closeButtonName);
  }
}

describe('every control has a role and a name', () => {
  test('in the first run', async () => {
    await renderFreshInstall();
    for (const [name, role] of [['Get started'], ['I understand', 'checkbox'], ['Continue'], ['Continue']]) {
      expectLabelledControls();
      await press(name, role);
    }
    expectLabelledControls();
    await enterBaby();
    await press('Save and continue');
    await advanceSeconds(15);
    expectLabelledControls();
  });

  test('on Home and in the preflight sheet', async () => {
    await renderApp({ prepare: ({ notifier }) => notifier.setPermission('denied') });
    await expectLabelledControlsInModals(['Start Monitoring']);
  });

  test('on Monitor and in an alarm', async () => {
    const { simulatedMat } = await renderMonitoringApp();
    await expectLabelledControlsInModals(['Stop'], 'Keep monitoring');
    simulatedMat.setBreathingRate(0);
    await advanceSeconds(24);
    expectLabelledControls();
    await press('Acknowledge');
    expectLabelledControls();
  });

  test('in the Sleep Log and a Session Report', async () => {
    const events = [buildEvent('slow', parseTime('2027-01-11T13:02'))];
    await renderApp({ prepare: storeSessions({ start: '2027-01-11T13:00', end: '2027-01-11T14:00', events }) });
    await openTab('Sleep Log');
    await press('Edit sessions');
    await expectLabelledControlsInModals(['Choose a day']);
    await press(/^Session 13:00/);
    await expectLabelledControlsInModals(['Add a note']);
  });

  test('in Feeding', async () => {
    await renderApp({
      async prepare({ storage }) {
        await storage.write(remindersCollection, [createFixedReminder({ label: 'Solids' })]);
        await storage.write(feedsCollection, [{ id: 'feed', at: Date.now(), note: '' }], '2027-01');
      },
    });
    await openTab('Feeding');
    await expectLabelledControlsInModals(['Add reminder', /^Solids/, /^Feed at/]);
  });

  test('in Audio', async () => {
    const { fileAccess } = await renderApp();
    await openTab('Audio');
    expectLabelledControls();
    await addAudioFiles(fileAccess, [createFakeAudioFile('Story.mp3', 3600)]);
    await expectLabelledControlsInModals(['Speaker', 'Library', 'Options for Story']);
  });

  test('in Settings', async () => {
    await renderApp();
    await openTab('Settings');
    await expectLabelledControlsInModals([
      /^Edit baby/,
      /^Slow breathing/,
      /^Wake sensitivity/,
      /^Alarm sound/,
      /^Emergency number/,
      /^Room range/,
      /^Appearance/,
      /^Safety notice/,
    ]);
    await expectLabelledControlsInModals(['Forget mat', 'Delete all data'], 'Cancel');
  });
});

test('a dialog is announced when it opens', async () => {
  await renderMonitoringApp();
  await press('Stop');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Stop monitoring?');
});
