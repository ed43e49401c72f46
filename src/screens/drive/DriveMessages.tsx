import { ScrollView, StyleSheet } from 'react-native';

import { Callout } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { useNotice } from '~/hooks/useNotice';
import { BANNERS } from '~/presentation/drive';
import { smsProgress } from '~/presentation/smsReport';
import { spacing } from '~/theme/tokens';

import { DriveBanner } from './DriveBanner';
import { StatusSign } from './StatusSign';

/** Takes the room that is left, so that no message can push a control away. */
export function DriveMessages({ withSign }: { withSign: boolean }) {
  const banner = useDrive(({ view }) => view?.banner);
  const sms = useDrive((state) => state.sms);
  const notice = useNotice();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.room}
      contentContainerStyle={styles.stack}
    >
      {banner && <DriveBanner message={BANNERS[banner]} />}
      {notice && <Callout announced {...notice} />}
      {sms && <Callout announced message={smsProgress(sms)} />}
      {withSign && <StatusSign />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  stack: { flexGrow: 1, gap: spacing.xs },
});
