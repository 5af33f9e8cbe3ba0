import type { Alarm, RecorderCommand } from '@/domain/monitoring/types';
import type { SessionRecorder } from '@/services/sleep/types';

function recordAlarm(recorder: SessionRecorder, alarm: Alarm): void {
  const { id, type, startAt, raisedAt, clearedAt, minBpm, maxBpm, acknowledgedAt } = alarm;
  recorder.recordEvent({ id, type, startAt, raisedAt, endAt: clearedAt, minBpm, maxBpm, acknowledgedAt });
}

export function runRecorderCommand(recorder: SessionRecorder, command: RecorderCommand, matId: string): void {
  switch (command.kind) {
    case 'start':
      return recorder.startSession({ at: command.at, matId });
    case 'segment':
      return recorder.recordSegment(command.segment);
    case 'event':
      return recordAlarm(recorder, command.alarm);
    case 'end':
      return recorder.endSession(command.end.at, command.end.state);
  }
}
