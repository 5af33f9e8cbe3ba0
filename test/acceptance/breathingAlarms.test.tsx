import { act, screen } from '@testing-library/react-native';

import { advanceSeconds, press, renderApp, renderMonitoringApp } from '@/test/support/renderApp';
import { queryAlarmTitle, readSavedSession } from '@/test/support/monitoringQueries';

test('check 2: 15 BPM for 12 s shows "Slow breathing" and plays the alarm', async () => {
  const { simulatedMat, alarmOutput } = await renderMonitoringApp();
  simulatedMat.playScenario('slow');
  await advanceSeconds(12);
  expect(queryAlarmTitle()).toBe('Slow breathing');
  expect(alarmOutput.soundingAlarm).toMatchObject({ sound: 'pulse' });
});

test('check 3: no peaks for 21 s shows "No breathing" and saves the event', async () => {
  const { simulatedMat, keyValueStorage } = await renderMonitoringApp();
  simulatedMat.playScenario('apnea');
  await advanceSeconds(21);
  expect(queryAlarmTitle()).toBe('No breathing');
  const { events } = await readSavedSession(keyValueStorage);
  expect(events).toContainEqual(expect.objectContaining({ type: 'apnea', acknowledgedAt: null }));
});

test.each([75, 90, 110])('%i BPM raises the fast alarm', async (bpm) => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setBreathingRate(bpm);
  await advanceSeconds(50);
  expect(queryAlarmTitle()).toBe('Fast breathing');
});

test.each([22, 30, 45, 65])('starting at a steady %i BPM raises nothing', async (bpm) => {
  const { simulatedMat, alarmOutput } = await renderApp();
  simulatedMat.startSteadyBreathing(bpm);
  await press('Start Monitoring');
  await advanceSeconds(120);
  expect(screen.getByLabelText('Status: Normal')).toBeOnTheScreen();
  expect(alarmOutput.startHistory).toEqual([]);
});

test('a pause raises apnea while presence flaps', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setBreathingRate(0);
  for (let flapCount = 0; flapCount < 6; flapCount += 1) {
    await advanceSeconds(4);
    simulatedMat.setPresence(false);
    await advanceSeconds(2);
    simulatedMat.setPresence(true);
  }
  expect(queryAlarmTitle()).toBe('No breathing');
});

test('a pause raises apnea while the link flaps', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setBreathingRate(0);
  for (let flapCount = 0; flapCount < 5; flapCount += 1) {
    await advanceSeconds(8);
    await act(async () => simulatedMat.dropLink());
  }
  expect(queryAlarmTitle()).toBe('No breathing');
});

describe('an apnea that continues after Acknowledge', () => {
  async function acknowledgeApnea() {
    const app = await renderMonitoringApp();
    app.simulatedMat.setBreathingRate(0);
    await advanceSeconds(25);
    await press('Acknowledge');
    return app;
  }

  test('is silent, with a countdown on Monitor', async () => {
    const { alarmOutput } = await acknowledgeApnea();
    await advanceSeconds(30);
    expect(alarmOutput.soundingAlarm).toBeNull();
    expect(screen.getByText(/^Sounds again in 0:3[01]/)).toBeOnTheScreen();
  });

  test('sounds again after 60 s', async () => {
    const { alarmOutput } = await acknowledgeApnea();
    await advanceSeconds(60.25);
    expect(queryAlarmTitle()).toBe('No breathing');
    expect(alarmOutput.soundingAlarm).not.toBeNull();
  });
});
