import { StyleSheet } from 'react-native';

import { Touchable } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { palettes } from '~/theme/colors';

/** While a slump rings, the whole screen is the button that silences it. */
export function SlumpCatcher() {
  const slumped = useDrive(({ view }) => view?.banner === 'slump');
  const tap = useDrive((state) => state.tap);
  return (
    slumped && (
      <Touchable
        aria-label="Silence the chime"
        onPress={tap}
        style={[StyleSheet.absoluteFill, styles.frame]}
      />
    )
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 6, borderColor: palettes.dark.banner },
});
