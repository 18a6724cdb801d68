import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Coordinates } from '../../services/mapAdapter';
import { spacing } from '../../themes';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { CenterPin, type CenterPinProps } from './CenterPin';
import { MapSurface } from './MapSurface';
import { useMapDrag } from './useMapDrag';

type MapScreenProps = Omit<ComponentProps<typeof Sheet>, 'onHeightChange' | 'onDismiss'> & {
  /** The points that the camera frames between the header and the sheet. */
  focus: readonly Coordinates[];
  markers?: ReactNode;
  /** Controls that float over the top of the map, stacked in a column. */
  header?: ReactNode;
  /** A fixed marker that the map moves beneath. `onMove` must make its argument the `focus`. */
  pin?: CenterPinProps & { onMove: (center: Coordinates) => void };
  /** Keeps the locate button visible. Without it, the button appears once the map is dragged. */
  onLocate?: () => void;
};

/** A full-screen map under floating controls, with `children` in a bottom sheet. */
export function MapScreen({ focus, markers, header, pin, onLocate, ...sheet }: MapScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { isCameraSuspended, recenter, dragHandlers } = useMapDrag(focus, pin?.onMove);

  function locate() {
    recenter();
    onLocate?.();
  }

  return (
    <View style={styles.screen}>
      <MapSurface
        focus={isCameraSuspended ? null : focus}
        padding={{ top: headerHeight, bottom: sheetHeight }}
        dragHandlers={dragHandlers}
        centerOverlay={pin && <CenterPin shape={pin.shape} label={pin.label} />}
      >
        {markers}
      </MapSurface>
      <View
        style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setHeaderHeight(layout.height)
        }
      >
        {header}
      </View>
      {(onLocate || (isCameraSuspended && !pin)) && (
        <IconButton
          icon={LocateFixed}
          label={t(onLocate ? 'map.locate' : 'map.recenter')}
          variant="floating"
          round
          onPress={locate}
          style={[styles.locateButton, { bottom: sheetHeight + spacing.md }]}
        />
      )}
      <Sheet {...sheet} onHeightChange={setSheetHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
  locateButton: { position: 'absolute', end: spacing.screen },
});
