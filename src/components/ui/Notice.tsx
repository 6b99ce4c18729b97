import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tones, type Tone } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

interface NoticeProps {
  message: string;
  title?: string;
  /** A danger notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, with a chevron. */
  onPress?: () => void;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'information-circle-outline',
  onPress,
}: NoticeProps): ReactElement {
  const { background, foreground } = tones[tone];
  const isUrgent = tone === 'danger';
  useAnnouncement(isUrgent ? message : null);

  const noticeStyle = [styles.notice, { backgroundColor: background }];
  const content = (
    <>
      <Icon name={icon} size="sm" color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text weight="medium" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label" weight={title ? 'regular' : 'medium'} color={foreground}>
          {message}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={isUrgent ? 'alert' : undefined} style={noticeStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={[noticeStyle, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size="sm" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  pressable: { minHeight: size.touchTarget },
  texts: { flex: 1 },
});
