import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from './Section';
import { SPACING } from '../../theme/layout';
import { Text } from '../base/Text';

interface TextSectionProps {
  title: string;
  paragraphs: string[];
}

export function TextSection({ title, paragraphs }: TextSectionProps): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: SPACING.md, paddingVertical: SPACING.sm } });
