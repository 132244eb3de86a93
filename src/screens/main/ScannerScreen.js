import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../components/error-messages';
import { ScanResult } from '../../components/items/ScanResult';
import { BottomBar } from '../../components/layout/BottomBar';
import { FullScreenMessage } from '../../components/layout/FullScreenMessage';
import { Button, ButtonRow } from '../../components/ui/Button';
import {
  CameraOffIcon,
  FlashlightIcon,
  FlashlightOffIcon,
  SearchIcon,
} from '../../components/ui/icons';
import { colors, radii } from '../../components/ui/theme';
import { useAccount } from '../../contexts/account-context';
import { useWorkStore } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { findScannedItems } from '../../lib/audit/item-search';

export function ScannerScreen({ navigation, view }) {
  const { camera, haptics, linking, ScannerView } = useAccount().services;
  const workStore = useWorkStore();
  const isFocused = useIsFocused();
  // 'starting', 'ready', or the code of a camera error.
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [scan, setScan] = useState(null);
  const lastOpenedIndexRef = useRef(null);

  const startCamera = useCallback(() => {
    camera
      .requestPermission()
      .then(isGranted =>
        setCameraStatus(isGranted ? 'ready' : 'camera_refused'),
      );
  }, [camera]);
  useEffect(startCamera, [startCamera]);

  function openItem(itemIndex) {
    lastOpenedIndexRef.current = itemIndex;
    setScan(null);
    navigation.navigate('Item', {
      auditId: view.id,
      itemIndex,
      origin: 'scan',
    });
  }

  function openSearch(query) {
    navigation.popTo('ItemList', {
      auditId: view.id,
      searchRequest: { query },
    });
  }

  function handleScan(code) {
    // The camera reports a code on every frame that shows it.
    if (code === scan?.code || !navigation.isFocused()) return;
    const { checklist, answerPages } = workStore.getState();
    const itemIndexes = findScannedItems(checklist, code);
    const [itemIndex] = itemIndexes;
    // The last item's code is often still in view when the scanner returns.
    const shouldOpen =
      itemIndexes.length === 1 &&
      itemIndex !== lastOpenedIndexRef.current &&
      getAnswer(answerPages, itemIndex).choiceIndex === null;
    haptics.playTick();
    if (shouldOpen) openItem(itemIndex);
    else setScan({ code, itemIndexes });
  }

  if (cameraStatus !== 'starting' && cameraStatus !== 'ready') {
    return (
      <FullScreenMessage
        icon={CameraOffIcon}
        tone="warning"
        title="Scanning needs the camera"
        message={getErrorMessage({ code: cameraStatus })}
      >
        {cameraStatus === 'camera_refused' && (
          <Button
            label="Open Settings"
            onPress={() => linking.openSettings()}
          />
        )}
        <Button variant="secondary" label="Try again" onPress={startCamera} />
        <Button
          variant="ghost"
          label="Search instead"
          onPress={() => openSearch('')}
        />
      </FullScreenMessage>
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {isFocused && cameraStatus === 'ready' && (
          <ScannerView
            style={StyleSheet.absoluteFill}
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setCameraStatus('camera_failed')}
          />
        )}
        <View style={styles.target} />
      </View>
      <BottomBar hint={!scan && 'Point the camera at a barcode or QR code.'}>
        {scan && (
          <ScanResult scan={scan} onOpenItem={openItem} onSearch={openSearch} />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isTorchOn ? FlashlightOffIcon : FlashlightIcon}
            label={isTorchOn ? 'Torch off' : 'Torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <Button
            variant="secondary"
            icon={SearchIcon}
            label="Search"
            onPress={() => openSearch('')}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  target: {
    width: '84%',
    height: '50%',
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.form,
    pointerEvents: 'none',
  },
});
