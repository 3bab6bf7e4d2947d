import { locateAxisOffset, type RunwayAxis } from '@airfield/domain/assets/runwayAxes';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import { range } from 'es-toolkit/math';

/** A painted stripe, in meters: from `along` on the runway's axis, and `right` of its centerline. */
interface Stripe {
  along: number;
  right: number;
  length: number;
  width: number;
}

const THRESHOLD_STRIPE = { along: 6, length: 46, width: 1.75 };
const THRESHOLD_STRIPE_SPACING_METERS = 3.5;
const CENTERLINE_STRIPE = { right: 0, length: 36, width: 0.9 };
const CENTERLINE_PERIOD_METERS = 60;
const CENTERLINE_MARGIN_METERS = 90;

function listStripes({ lengthMeters, widthMeters }: RunwayAxis): Stripe[] {
  const stripeCountPerSide = Math.floor(widthMeters / 2 / THRESHOLD_STRIPE_SPACING_METERS);
  const thresholdStripes = range(1, stripeCountPerSide)
    .flatMap((index) => [index, -index])
    .map((index) => ({ ...THRESHOLD_STRIPE, right: index * THRESHOLD_STRIPE_SPACING_METERS }));
  const centerlineEnd = lengthMeters - CENTERLINE_MARGIN_METERS - CENTERLINE_STRIPE.length;
  return [
    ...thresholdStripes,
    ...thresholdStripes.map((stripe) => ({ ...stripe, along: lengthMeters - stripe.along - stripe.length })),
    ...range(CENTERLINE_MARGIN_METERS, centerlineEnd, CENTERLINE_PERIOD_METERS).map((along) => ({
      ...CENTERLINE_STRIPE,
      along,
    })),
  ];
}

/** Returns schematic end and centerline stripes. They are derived from the runway's outline, not surveyed. */
export function listRunwayMarkings(runway: RunwayAxis): { geometry: Geometry; widthMeters: number }[] {
  return listStripes(runway).map(({ along, right, length, width }) => ({
    widthMeters: width,
    geometry: {
      type: 'LineString',
      coordinates: [
        locateAxisOffset(runway, { along, right }),
        locateAxisOffset(runway, { along: along + length, right }),
      ],
    },
  }));
}
