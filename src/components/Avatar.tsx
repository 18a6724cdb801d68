import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, tones, type Tone } from '../themes';
import { getInitials } from '../utils/text';
import { Text } from './Text';

type AvatarProps = {
  name: string;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource | null;
  size?: number;
  tone?: Tone;
};

export function Avatar({ name, photo, size = sizes.touchTarget, tone = 'accent' }: AvatarProps) {
  const { background, foreground } = tones[tone];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant={size >= 60 ? 'sheetTitle' : 'cardTitle'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {photo && <Image source={photo} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
