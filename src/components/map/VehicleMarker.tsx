import { View } from 'react-native';

import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { opacity } from '../../themes';
import { VehicleTopView, type VehicleType } from './MarkerArtwork';
import { useGlide } from './useGlide';

type VehicleMarkerProps = {
  position: Coordinates & { heading: number | null };
  type: VehicleType;
  accessibilityLabel: string;
  /** Fades the marker, for a last known position. */
  isStale?: boolean;
};

/** Glides and turns to each new position. Only this component renders during the movement. */
export function VehicleMarker({ position, type, accessibilityLabel, isStale }: VehicleMarkerProps) {
  const { map } = usePlatform();
  const pose = useGlide({ ...position, heading: position.heading ?? 0 });

  return (
    <map.Marker position={pose} anchor="center">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={{
          opacity: isStale ? opacity.disabled : 1,
          transform: [{ rotate: `${pose.heading}deg` }],
        }}
      >
        <VehicleTopView type={type} />
      </View>
    </map.Marker>
  );
}
