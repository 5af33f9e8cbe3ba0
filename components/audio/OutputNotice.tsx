import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAudioOutput } from '@/hooks/useAudioOutput';

import { getOutputMessage } from './outputMessage';
import { SpeakerQuestion } from './SpeakerQuestion';

/** Renders nothing while the mat is the output. */
export function OutputNotice({ onOpenSpeaker }: { onOpenSpeaker: () => void }): ReactNode {
  const output = useAudioOutput();
  if (output.kind === null || output.kind === 'mat') return null;
  if (output.kind === 'unconfirmedSpeaker' && output.deviceName !== null)
    return <SpeakerQuestion name={output.deviceName} />;
  return (
    <ListGroup>
      <ListRow
        icon={output.kind === 'phone' ? 'mobile-screen' : 'headphones'}
        title={getOutputMessage(output)}
        subtitle="How to connect the mat"
        onPress={onOpenSpeaker}
      />
    </ListGroup>
  );
}
