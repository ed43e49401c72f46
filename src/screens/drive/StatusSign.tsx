import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Mark } from '~/components/kit';
import { useDrive } from '~/hooks/stores';

const SIZE = 120;

/** Stands where the picture was, so that a black screen still tells if it is watching. */
export function StatusSign() {
  const watching = useDrive(({ view }) => view?.status === 'watching');
  const [fits, setFits] = useState(false);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.height >= SIZE)}
    >
      {fits && (
        <View
          testID="status-sign"
          style={[StyleSheet.absoluteFill, styles.centred]}
        >
          {watching ? (
            <Mark width={SIZE} color="outline" />
          ) : (
            <Icon name="eye-off-outline" size={SIZE} color="warning" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
