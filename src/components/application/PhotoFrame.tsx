import { Image, type ImageSource } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius } from '../../themes';
import { Icon } from '../Icon';

type PhotoFrameProps = {
  label: string;
  source: ImageSource | undefined;
  /** Shows until the photo has loaded. */
  icon?: LucideIcon;
  iconSize?: number;
  contentFit?: 'cover' | 'contain';
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A square photo that takes its width from `style` or from its parent. */
export function PhotoFrame({
  label,
  source,
  icon = UserRound,
  iconSize = 36,
  contentFit = 'cover',
  onError,
  style,
}: PhotoFrameProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={!source}
      style={[styles.frame, style]}
    >
      <Icon icon={icon} size={iconSize} color="placeholder" />
      {source && (
        <Image
          source={source}
          contentFit={contentFit}
          cachePolicy="memory"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
});
