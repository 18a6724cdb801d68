import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { apiUrl } from '../apiUrl';
import { browserAdapters } from '../device/adapters';
import { useDeviceStore } from '../device/deviceStore';
import { DevelopmentMenu } from './DevelopmentMenu';
import { IncomingText } from './IncomingText';

export function Preview() {
  const direction = useDeviceStore((state) => state.direction);
  // react-native-web takes the direction from a dir prop, which React Native's types lack.
  const directionProps = { dir: direction };

  // Modals are portals into the body.
  useEffect(() => {
    document.body.dir = direction;
  }, [direction]);

  return (
    <View style={styles.screen} {...directionProps}>
      <App adapters={browserAdapters} apiUrl={apiUrl} />
      {createPortal(
        <>
          <IncomingText />
          <DevelopmentMenu />
        </>,
        document.body,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
