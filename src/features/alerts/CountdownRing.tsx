import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountdown } from '@/hooks/useCountdown';
import { useDevice } from '@/hooks/useDevice';
import { colors } from '@/theme/colors';
import { size } from '@/theme/metrics';

// In units of a 100 by 100 view box, whose origin is the center.
const VIEW_BOX = '-50 -50 100 100';
const RING_RADIUS = 47;
const RING_WIDTH = 5;
const DISC_RADIUS = 38.5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const PALETTES = {
  real: { disc: colors.danger.main, ring: colors.danger.ring },
  practice: { disc: colors.dark.border, ring: colors.brand[300] },
};

interface CountdownRingProps {
  deadlineMs: number;
  isPractice: boolean;
}

export function CountdownRing({ deadlineMs, isPractice }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { remainingS, remainingFraction } = useCountdown(deadlineMs);
  const palette = isPractice ? PALETTES.practice : PALETTES.real;
  const label = t('alerts.confirm.remaining', { count: remainingS });
  const arcLength = CIRCUMFERENCE * remainingFraction;

  // Announced once: each announcement interrupts the screen reader, and the ticks mark the rest.
  const [initialLabel] = useState(label);
  useAnnouncement(initialLabel);
  useEffect(() => {
    haptics.play('tick');
  }, [haptics, remainingS]);

  return (
    <View accessible role="timer" aria-label={label} style={styles.ring}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle r={DISC_RADIUS} fill={palette.disc} />
        <Circle r={RING_RADIUS} fill="none" stroke={colors.dark.raised} strokeWidth={RING_WIDTH} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={palette.ring}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
      <Text variant="countdown" color="inverse" isCentered>
        {remainingS}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    flexGrow: 1,
    minHeight: size.countdownRingMin,
    maxHeight: size.countdownRing,
    justifyContent: 'center',
  },
});
