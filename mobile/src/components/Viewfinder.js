import { useState } from 'react';
import { Linking, View } from 'react-native';
import BarcodeCamera from '../device/BarcodeCamera';
import { useCamera } from '../device/useCamera';
import { say } from '../i18n';
import { CENTRED, CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Button from './Button';
import Control from './Control';
import Icon from './Icon';
import Notice from './Notice';

export default function Viewfinder({ kind, onRead }) {
  const styles = useStyles();
  const [isLit, setIsLit] = useState(false);
  const { state, retry, fail } = useCamera();

  if (state !== 'starting' && state !== 'ready') {
    return (
      <>
        <Notice tone="warning" icon="videocam-off" text={say(`camera.${state}`)} />
        {state === 'blocked' && (
          <Button
            kind="quiet"
            label={say('camera.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        <Button kind="quiet" label={say('camera.retry')} onPress={retry} />
      </>
    );
  }

  return (
    <View style={styles.window}>
      {state === 'ready' && (
        <BarcodeCamera kind={kind} isLit={isLit} onRead={onRead} onFail={fail} />
      )}
      <View
        accessible
        role="img"
        aria-label={say('camera.name')}
        style={[styles.aim, styles[kind]]}
      />
      {kind === 'book' && (
        <Control
          role="switch"
          name={say('camera.torch')}
          aria-checked={isLit}
          style={styles.torch}
          onPress={() => setIsLit(!isLit)}
        >
          <Icon name={isLit ? 'flashlight' : 'flashlight-outline'} colour="onAction" />
        </Control>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: {
    ...CENTRED,
    height: 220,
    borderRadius: CORNER.dialog,
    overflow: 'hidden',
    backgroundColor: palette.viewfinder,
  },
  aim: { borderRadius: CORNER.control, borderWidth: 3, borderColor: palette.accent },
  torch: {
    ...CENTRED,
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: palette.veil,
  },
  book: { width: '78%', height: 140 },
  qr: { width: 180, height: 180 },
}));
