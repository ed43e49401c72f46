import { useEffect, useState } from 'react';

import { Group, Row } from '~/components/kit';
import { useNotices } from '~/hooks/stores';
import { useRuntime } from '~/hooks/useRuntime';

export function AlarmTest() {
  const { speaker } = useRuntime().services;
  const showNotice = useNotices((state) => state.show);
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!playing) return;
    void speaker
      .playOnce('alarm')
      .catch(() => showNotice('sound_failed'))
      .finally(() => setPlaying(false));
    return () => speaker.stop();
  }, [playing, showNotice, speaker]);

  return (
    <Group>
      <Row
        icon={playing ? 'stop' : 'volume-high-outline'}
        action="tint"
        title={playing ? 'Stop the test' : 'Test alarm volume'}
        detail="Plays once, as loud as on a drive."
        onPress={() => setPlaying(!playing)}
      />
    </Group>
  );
}
