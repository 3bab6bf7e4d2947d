import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from './theme.ts';

interface CardProps {
  children: ReactNode;
  /** Pads and spaces free content. Without it, the children are rows with a divider between them. */
  isPadded?: boolean;
}

export function Card({ children, isPadded }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
  if (isPadded) return <View style={[cardStyle, styles.padded]}>{children}</View>;

  return (
    <View style={cardStyle}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
