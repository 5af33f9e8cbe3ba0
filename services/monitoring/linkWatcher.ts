import type { MatLink } from '@/adapters/matLink/types';
import type { Unsubscribe } from '@/domain/emitter';
import type { LinkProblem } from '@/domain/monitoring/signalTracker';
import type { MatService } from '@/services/mat/types';

/** Reports the current problem at once, and then each change. A silent mat on an open link is not a link problem. */
export function watchLinkProblem(
  { mat, matLink }: { mat: MatService; matLink: Pick<MatLink, 'onDisconnect'> },
  listener: (problem: LinkProblem | null) => void,
): Unsubscribe {
  let problem: LinkProblem | null = null;

  function updateProblem(isLinkDown: boolean): void {
    const { bluetoothState } = mat.store.getState();
    // The state is undetermined for a moment after every launch on iOS.
    const linkProblem = bluetoothState === 'ready' || bluetoothState === 'undetermined' ? 'linkLost' : 'bluetoothOff';
    const nextProblem = isLinkDown ? linkProblem : null;
    if (nextProblem === problem) return;
    problem = nextProblem;
    listener(problem);
  }

  const subscriptions = [
    matLink.onDisconnect(() => updateProblem(true)),
    mat.store.subscribe(({ connectionState, bluetoothState }) =>
      updateProblem(bluetoothState !== 'ready' || (problem !== null && connectionState !== 'connected')),
    ),
  ];
  updateProblem(mat.store.getState().connectionState !== 'connected');
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
