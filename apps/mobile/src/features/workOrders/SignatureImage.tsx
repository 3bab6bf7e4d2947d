import type { Signature } from '@airfield/domain/workOrders/schemas';
import { getSignaturePath, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@airfield/domain/workOrders/signature';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';

/** Fills its parent. `strokeWidth` is in units of a pad SIGNATURE_WIDTH wide. */
export function SignatureImage({
  signature,
  strokeWidth,
}: {
  signature: Signature;
  strokeWidth: number;
}): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
      <Path
        d={getSignaturePath(signature)}
        fill="none"
        stroke={colors.text}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
