import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EqualRow } from '@/components/ui/EqualRow';
import { useServices } from '@/contexts/ServicesContext';

export function SpeakerQuestion({ name }: { name: string }): ReactNode {
  const { audio } = useServices();
  return (
    <Card>
      <AppText variant="bodyStrong">Is “{name}” the mat’s speaker?</AppText>
      <EqualRow>
        <Button label="No" variant="outline" onPress={() => audio.saveSpeaker({ name, isMat: false })} />
        <Button label="Yes" onPress={() => audio.saveSpeaker({ name, isMat: true })} />
      </EqualRow>
    </Card>
  );
}
