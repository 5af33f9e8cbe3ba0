import type { ToneName } from '@/constants/colors';
import type { MonitorStatus } from '@/domain/monitoring/types';
import { EVENT_ICONS } from '@/utils/eventIcons';
import { STATUS_LABELS } from '@/utils/monitorLabels';

export const STATUS_CHIPS: Record<MonitorStatus, { label: string; tone: ToneName; icon: string }> = {
  finding: { label: STATUS_LABELS.finding, tone: 'neutral', icon: 'magnifying-glass' },
  normal: { label: STATUS_LABELS.normal, tone: 'good', icon: 'circle-check' },
  slow: { label: STATUS_LABELS.slow, tone: 'warning', icon: EVENT_ICONS.slow },
  fast: { label: STATUS_LABELS.fast, tone: 'warning', icon: EVENT_ICONS.fast },
  apnea: { label: STATUS_LABELS.apnea, tone: 'danger', icon: EVENT_ICONS.apnea },
  awake: { label: STATUS_LABELS.awake, tone: 'sleep', icon: EVENT_ICONS.wake },
  offMat: { label: STATUS_LABELS.offMat, tone: 'warning', icon: 'baby' },
  noSignal: { label: STATUS_LABELS.noSignal, tone: 'warning', icon: EVENT_ICONS.disconnect },
};
