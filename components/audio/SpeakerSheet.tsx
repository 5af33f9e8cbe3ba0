import type { ReactNode } from 'react';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useAudioOutput } from '@/hooks/useAudioOutput';

import { getOutputMessage } from './outputMessage';

export function SpeakerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { audio, device } = useServices();
  const output = useAudioOutput();
  const { deviceName } = output;
  return (
    <Sheet
      title="Speaker"
      subtitle={getOutputMessage(output)}
      onClose={onClose}
      footer={<Button label="Open Settings" onPress={() => void device.openBluetoothSettings()} />}
    >
      {output.isBluetooth && deviceName !== null && (
        <ListGroup>
          <ListRow
            title="This is the mat’s speaker"
            subtitle={deviceName}
            accessory={
              <AppSwitch
                label="This is the mat’s speaker"
                value={output.kind === 'mat'}
                onChange={(isMat) => audio.saveSpeaker({ name: deviceName, isMat })}
              />
            }
          />
        </ListGroup>
      )}
      {output.kind !== 'mat' && (
        <ListGroup>
          <ListRow icon="1" title="Switch the mat on" subtitle="Its speaker connects separately from its sensor." />
          <ListRow icon="2" title="Open your phone’s Bluetooth settings" />
          <ListRow icon="3" title="Choose the mat’s speaker" subtitle="Its name may differ from the mat’s." />
        </ListGroup>
      )}
      <AppText variant="footnote" color="textSecondary" isCentered>
        The speaker is next to your baby, so keep the volume low.
      </AppText>
    </Sheet>
  );
}
