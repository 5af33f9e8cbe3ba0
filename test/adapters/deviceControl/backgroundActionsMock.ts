/** The time between the library's `start` and the service entering the foreground. */
export const SERVICE_START_MS = 100;

interface Options {
  taskDesc: string;
  foregroundServiceType?: string[];
}

function createState() {
  return {
    /** `refusal` is Android's silent refusal of a start from the background. */
    startOutcome: 'success' as 'success' | 'refusal' | 'rejection',
    phase: 'stopped' as 'stopped' | 'starting' | 'foreground',
    startCount: 0,
    /** The options of the latest start, which Android delivers again after a crash. */
    options: null as Options | null,
    notificationText: null as string | null,
    wasStoppedWhileStarting: false,
  };
}

export const service = createState();

export function resetService() {
  Object.assign(service, createState());
}

const backgroundService = {
  /** Like the library, resolves before the service has started, and stops it when the task ends. */
  async start(runTask: () => Promise<void>, options: Options) {
    service.startCount += 1;
    service.options = options;
    if (service.startOutcome === 'rejection') throw new Error('ForegroundServiceStartNotAllowedException');
    if (service.startOutcome === 'refusal') return;
    service.phase = 'starting';
    setTimeout(() => {
      service.phase = 'foreground';
      service.notificationText = options.taskDesc;
      void runTask().then(backgroundService.stop);
    }, SERVICE_START_MS);
  },
  async stop() {
    service.wasStoppedWhileStarting ||= service.phase === 'starting';
    service.phase = 'stopped';
    service.notificationText = null;
  },
  /** Posts the notification whether or not the service runs. */
  async updateNotification({ taskDesc }: Options) {
    service.notificationText = taskDesc;
  },
};

export default backgroundService;
