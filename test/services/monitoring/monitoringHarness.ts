import { getSoundingAlarm } from '@/domain/monitoring/alarmRules';
import type { Alarm } from '@/domain/monitoring/types';
import type { Settings } from '@/domain/settings/settings';
import type { EventType } from '@/domain/sleep/types';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { readSessionDetails } from '@/scripts/simulation/sessionChecker';
import {
  createSimulatedPhone,
  DEFAULT_START_AT,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '@/scripts/simulation/simulatedPhone';
import type { MonitoringState } from '@/services/monitoring/types';
import type { SessionDetail } from '@/services/sleep/types';

/** Long enough to fill the 30 s rate window. */
const WARM_UP_SEC = 40;

/** The phone of the current test. */
export let phone: SimulatedPhone;

afterEach(() => phone.dispose());

export async function launchApp(settings: Partial<Settings> = {}, options?: SimulatedPhoneOptions): Promise<void> {
  phone = await createSimulatedPhone(options);
  await phone.services.settings.updateSettings(settings);
}

/** Resolves after a stretch of normal breathing, at the instant of a status packet. */
export async function startMonitoring(settings?: Partial<Settings>, options?: SimulatedPhoneOptions): Promise<void> {
  await launchApp(settings, options);
  phone.services.monitoring.start();
  await advanceSeconds(WARM_UP_SEC);
}

export function advanceSeconds(secondCount: number): Promise<void> {
  return phone.time.advance(Math.round(secondCount * SECOND_MS));
}

export function getState(): MonitoringState {
  return phone.services.monitoring.store.getState();
}

export function findAlarm(type: EventType): Alarm | undefined {
  return getState().alarms.find((alarm) => alarm.type === type);
}

export function getShownAlarmType(): EventType | null {
  return getSoundingAlarm(getState().alarms)?.type ?? null;
}

export function getSoundingTitle(): string | null {
  return phone.alarmOutput.soundingAlarm?.title ?? null;
}

export function getStartedTitles(): string[] {
  return phone.alarmOutput.startHistory.map(({ title }) => title);
}

export function acknowledge(): void {
  phone.services.monitoring.acknowledge();
}

export async function advanceUntilAlarm(type: EventType, timeoutSec = 60): Promise<Alarm> {
  for (let elapsedMs = 0; elapsedMs <= timeoutSec * SECOND_MS; elapsedMs += 100) {
    const alarm = findAlarm(type);
    if (alarm?.isSounding) return alarm;
    await phone.time.advance(100);
  }
  throw new Error(`No "${type}" alarm sounded within ${timeoutSec} s.`);
}

/** Stops the breathing and resolves once the apnea alarm accepts Acknowledge. */
export async function raiseApnea(): Promise<Alarm> {
  phone.mat.setBreathingRate(0);
  const alarm = await advanceUntilAlarm('apnea');
  await advanceSeconds(1);
  return alarm;
}

export function throwSimulatedError(): never {
  throw new Error('Simulated failure.');
}

export function readSessions(): Promise<SessionDetail[]> {
  const range = { startAt: DEFAULT_START_AT - 24 * HOUR_MS, endAt: DEFAULT_START_AT + 24 * HOUR_MS };
  return readSessionDetails(phone.services.sleep, range);
}

export async function readEvents(type: EventType): Promise<SessionDetail['events']> {
  return (await readSessions()).flatMap(({ events }) => events).filter((event) => event.type === type);
}

/** Returns each segment of the first session as its kind or cause, and its start in whole seconds of the session. */
export async function readTimeline(): Promise<[string, number][]> {
  const [{ session, segments }] = await readSessions();
  return segments.map(({ kind, cause, startAt }) => [
    cause ?? kind,
    Math.round((startAt - session.startAt) / SECOND_MS),
  ]);
}
