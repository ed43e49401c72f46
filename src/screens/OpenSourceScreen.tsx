import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Group, Row, SectionTitle, Text } from '~/components/kit';
import { BackLink, Screen, ScreenTitle } from '~/components/screen';
import licences from '~/presentation/openSource.json';
import { spacing } from '~/theme/tokens';

function Licence({ name, works, terms }: (typeof licences)[number]) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SectionTitle>{name}</SectionTitle>
      <Group>
        {works.map(({ title, holder }) => (
          <Row key={title} title={title} detail={`© ${holder}`} />
        ))}
        <Row
          action="tint"
          title={open ? 'Hide the terms' : 'Read the terms'}
          onPress={() => setOpen(!open)}
        />
        {open && (
          <Text variant="caption" color="detail" style={styles.terms}>
            {terms}
          </Text>
        )}
      </Group>
    </>
  );
}

export function OpenSourceScreen() {
  return (
    <Screen header={<BackLink to="Settings" />}>
      <ScreenTitle
        title="Open source"
        subtitle="Nightjar is built on the work of these projects."
      />
      {licences.map((licence) => (
        <Licence key={licence.name} {...licence} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ terms: { paddingVertical: spacing.md } });
